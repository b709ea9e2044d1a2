import { database, readRevision } from "../../db/database";
import { safetyCopies } from "../../db/schema";
import {
  lastOfEachWriter,
  shortfallsOf,
  summaryOf,
  tablesLacking,
} from "../../domain/backup/choice";
import { checkEnvelope, formatOf, opensWith, unsealBackup } from "../../domain/backup/envelope";
import { stampOf, syncFilesAmong } from "../../domain/backup/fileNames";
import { readPayload } from "../../domain/backup/payload";
import { codeOf, keyOf } from "../../domain/backup/recoveryCode";
import { Refusal, refusalOf } from "../../domain/errors";
import { cipher } from "../../services/cipher";
import { now } from "../../services/clock";
import { reportError } from "../../services/errorLog";
import { pickFile } from "../../services/files";
import { deleteRecord } from "../records/save";
import { bytesOf, cloud, ranked } from "./cloud";
import { codeApi } from "./codeApi";
import { noteOffer } from "./offers";
import { keepSafetyCopy, listSafetyCopies, openSafetyCopy } from "./safetyCopies";
import { hasShop, readChangeTimes, readSummary, replaceRecords } from "./snapshot";
import { changeState, havingSeen, leftThePhone, NO_WRITER, readState } from "./syncState";

const failingAs = (code) => (error) => {
  throw refusalOf(error, code);
};

async function load(reading) {
  const bytes = await reading.catch(failingAs("readFailed"));
  checkEnvelope(bytes);
  return bytes;
}

/** Adds what the backup holds, and what the phone does (null before her first shop). */
async function besideThePhone(contents) {
  const summary = summaryOf(contents.records);
  const phone = await database.read(async (db) => ((await hasShop(db)) ? readSummary(db) : null));
  const lacking = tablesLacking(contents.records, await database.read(readChangeTimes));
  const shortfalls = phone ? shortfallsOf(summary, phone, lacking) : [];
  return { ...contents, summary, phone, shortfalls };
}

async function carryOnFrom({ code, savedAt, cloudName }) {
  await codeApi.adopt(code);
  const [file] = syncFilesAmong([cloudName]);
  const canSync = Boolean(file) && (await codeApi.isSaved());
  const revision = await database.read(readRevision);
  // A date still to come would hide every other phone's backup until then.
  const [stamp] = [savedAt, now()].map(stampOf).sort();
  await changeState((state) => ({
    ...(file && havingSeen(state, file)),
    follows: file ? { writer: file.writer, sequence: file.sequence } : null,
    ...leftThePhone(now(), revision),
    enabled: state.enabled || (canSync && !state.turnedOff),
    moved: false,
    settledStamp: stamp > state.settledStamp ? stamp : state.settledStamp,
    offer: null,
    lookedOn: null,
  }));
}

/** A restore is three steps: get a file, `unlock` it to see what it holds, then `apply` that. */
export const restoreApi = {
  /**
   * Each writer's last backup, fullest first, then the earlier ones, a writer at a time.
   * Null if she closes the folder picker.
   */
  async listCloud() {
    // With sync off she is asked each time, so that picking the wrong folder is no dead end.
    const isConnected = (await readState()).enabled && (await cloud.reach()) !== "unavailable";
    if (!isConnected && !(await cloud.connect())) return null;
    if ((await cloud.reach()) === "unavailable") throw new Refusal("cloudUnavailable");
    const files = await cloud.list().catch(failingAs("readFailed"));
    await noteOffer(files);
    const latest = await ranked(lastOfEachWriter(files));
    const writers = new Set([...latest, ...files].map(({ writer }) => writer));
    const earlier = [...writers].flatMap((writer) =>
      files.filter((file) => file.writer === writer && !latest.includes(file)),
    );
    return { latest, earlier };
  },

  fromCloud: async (name) => ({ cloudName: name, bytes: await load(cloud.read(name)) }),

  async fromFile() {
    const source = await pickFile();
    return source && { cloudName: "", bytes: await load(bytesOf(source)) };
  },

  /** With no typed code it tries this phone's own, and gives null if that isn't the one. */
  async unlock({ bytes, cloudName }, typedCode = null) {
    const ownCode = await codeApi.read();
    if (typedCode === null && (!ownCode || !opensWith(bytes, keyOf(ownCode)))) return null;
    const key = keyOf(typedCode ?? ownCode);
    const contents = readPayload(await unsealBackup(bytes, key, cipher), formatOf(bytes));
    if (!contents.savedAt) throw new Refusal("backupInvalid");
    const code = codeOf(key);
    const hasOtherCode = Boolean(ownCode) && ownCode !== code;
    return besideThePhone({ ...contents, code, hasOtherCode, cloudName });
  },

  safetyCopies: listSafetyCopies,
  openSafetyCopy: (id) => openSafetyCopy(id).then(besideThePhone),
  eraseSafetyCopy: (id) => database.write((db) => deleteRecord(db, safetyCopies, id)),

  async apply(contents) {
    await changeState(() => ({ ...NO_WRITER, left: null })).catch(failingAs("restoreFailed"));
    await database
      .write(async (db) => {
        await keepSafetyCopy(db);
        await replaceRecords(db, contents.records);
      })
      .catch(failingAs("restoreFailed"));
    // Her records are back. If this fails, sync stays as it was, and Settings shows how that is.
    if (contents.code) await carryOnFrom(contents).catch((error) => reportError(error, "restore"));
  },
};
