import { fullestFirst } from "../../domain/backup/choice";
import { checkSize } from "../../domain/backup/envelope";
import { stampOf, syncFilesAmong } from "../../domain/backup/fileNames";
import { Refusal } from "../../domain/errors";
import { now } from "../../services/clock";
import { cloudFolder } from "../../services/cloud/folder";
import { withDeadline } from "../deadline";

const ASK_MS = 10_000;
const TRANSFER_MS = 60_000;

const inTime = (ms, work) => withDeadline(ms, work, () => new Refusal("cloudSilent"));

/** A picked or listed file's bytes. One that is too large is refused unread. */
export async function bytesOf(source) {
  checkSize(source.size);
  return source.bytes();
}

/** Her cloud folder, with a deadline on everything but her own choice of folder. */
export const cloud = {
  connect: () => cloudFolder.connect(),
  reach: () => inTime(ASK_MS, () => cloudFolder.reach()).catch(() => "unavailable"),
  list: async () => syncFilesAmong(await inTime(TRANSFER_MS, () => cloudFolder.list())),
  read: (name) => inTime(TRANSFER_MS, () => cloudFolder.open(name).then(bytesOf)),
  write: (name, bytes) => inTime(TRANSFER_MS, () => cloudFolder.write(name, bytes)),
  remove: (name) => inTime(ASK_MS, () => cloudFolder.remove(name)),
};

const sizeOf = ({ name }) =>
  inTime(TRANSFER_MS, async () => (await cloudFolder.open(name)).size).catch(() => 0);

/** Fullest first. Format 1's names have no counts, so with one of those all go by their size. */
export async function ranked(files) {
  if (files.length < 2) return files;
  const fullness = files.every((file) => file.counts)
    ? files.map((file) => file.counts.records)
    : await Promise.all(files.map(sizeOf));
  return fullestFirst(files, (file) => fullness[files.indexOf(file)], stampOf(now()));
}
