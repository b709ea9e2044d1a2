import { desc, notInArray } from "drizzle-orm";
import { database } from "../../db/database";
import { safetyCopies } from "../../db/schema";
import {
  checkEnvelope,
  checkSize,
  formatOf,
  opensWith,
  unsealBackup,
} from "../../domain/backup/envelope";
import { stampOf, syncFilesAmong } from "../../domain/backup/fileNames";
import { readPayload } from "../../domain/backup/payload";
import { countsOf } from "../../domain/backup/records";
import { codeOf, keyOf } from "../../domain/backup/recoveryCode";
import { FORMAT } from "../../domain/backup/upgrades";
import { Refusal, refusalOf } from "../../domain/errors";
import { cipher } from "../../services/cipher";
import { cloudFolder } from "../../services/cloud/folder";
import { pickFile } from "../../services/files";
import { readRecord } from "../records/save";
import { replaceRecords, takeSnapshot } from "./snapshot";
import { changeState, exclusively, readCode, readState, saveCode, startWriter } from "./syncState";

const SAFETY_COPIES = 3;

const failingAs = (code) => (error) => {
  throw refusalOf(error, code);
};

async function load(source) {
  checkSize(source.size);
  const bytes = await source.bytes();
  checkEnvelope(bytes);
  return bytes;
}

function contentsOf({ payload, format }) {
  const { savedAt, records } = readPayload(payload, format);
  return { savedAt, records, counts: countsOf(records) };
}

const selectCopies = (db, fields) =>
  db.select(fields).from(safetyCopies).orderBy(desc(safetyCopies.id)).limit(SAFETY_COPIES);

async function keepSafetyCopy(db) {
  const snapshot = await takeSnapshot((work) => work(db));
  if (!snapshot) return;
  await db.insert(safetyCopies).values({ ...snapshot, format: FORMAT });
  await db
    .delete(safetyCopies)
    .where(notInArray(safetyCopies.id, selectCopies(db, { id: safetyCopies.id })));
}

/** From here on the phone writes under the code that she has just shown she holds. */
async function carryOnFrom({ code, savedAt, fromCloud }) {
  await saveCode(code);
  const { enabled, settledStamp } = await readState();
  const stamp = stampOf(savedAt);
  await changeState({
    enabled: enabled || fromCloud,
    settledStamp: stamp > settledStamp ? stamp : settledStamp,
  });
}

/** A restore is three steps: get a file, `unlock` it to see what it holds, then `apply` that. */
export const restoreApi = {
  /** The cloud folder's backups, newest first. Null if she closes the folder picker. */
  async listCloud() {
    // With sync off she is asked each time, so that picking the wrong folder is no dead end.
    if (!(await readState()).enabled && !(await cloudFolder.connect())) return null;
    if ((await cloudFolder.reach()) === "unavailable") throw new Refusal("cloudUnavailable");
    return syncFilesAmong(await cloudFolder.list().catch(failingAs("readFailed")));
  },

  async fromCloud(name) {
    return {
      fromCloud: true,
      bytes: await cloudFolder.open(name).then(load).catch(failingAs("readFailed")),
    };
  },

  async fromFile() {
    const source = await pickFile();
    return source && { fromCloud: false, bytes: await load(source).catch(failingAs("readFailed")) };
  },

  /** With no typed code it tries this phone's own, and gives null if that isn't the one. */
  async unlock({ bytes, fromCloud }, typedCode = null) {
    const code = typedCode ?? (await readCode());
    if (typedCode === null && (!code || !opensWith(bytes, keyOf(code)))) return null;
    const key = keyOf(code);
    const payload = await unsealBackup(bytes, key, cipher);
    return { ...contentsOf({ payload, format: formatOf(bytes) }), code: codeOf(key), fromCloud };
  },

  safetyCopies: () =>
    database.read((db) => selectCopies(db, { id: safetyCopies.id, savedAt: safetyCopies.savedAt })),

  openSafetyCopy: async (id) =>
    contentsOf(await database.read((db) => readRecord(db, safetyCopies, id))),

  apply: (contents) =>
    exclusively(async () => {
      await startWriter().catch(failingAs("restoreFailed"));
      await database
        .write(async (db) => {
          await keepSafetyCopy(db);
          await replaceRecords(db, contents.records);
        })
        .catch(failingAs("restoreFailed"));
      // Her records are back. If this fails, sync stays as it was, and Settings shows how that is.
      if (contents.code) await carryOnFrom(contents).catch(() => {});
    }),
};
