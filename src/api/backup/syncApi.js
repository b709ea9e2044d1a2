import { database, readRevision } from "../../db/database";
import { sealBackup, unsealBackup } from "../../domain/backup/envelope";
import {
  namesToKeep,
  savedFileName,
  syncFileName,
  syncFilesAmong,
} from "../../domain/backup/fileNames";
import { keyOf } from "../../domain/backup/recoveryCode";
import { FORMAT } from "../../domain/backup/upgrades";
import { Refusal, refusalOf } from "../../domain/errors";
import { cipher } from "../../services/cipher";
import { cloudFolder } from "../../services/cloud/folder";
import { shareFile } from "../../services/files";
import { takeSnapshotBetweenTaps } from "./snapshot";
import {
  changeState,
  exclusively,
  newCode,
  readCode,
  readState,
  requireCode,
  saveCode,
  startWriter,
} from "./syncState";

const ignore = () => {};

async function writeAndReadBack(fileName, payload, key) {
  await cloudFolder.write(fileName, await sealBackup(payload, key, cipher));
  try {
    await unsealBackup(await (await cloudFolder.open(fileName)).bytes(), key, cipher);
  } catch (cause) {
    throw new Refusal("readBackFailed", { cause });
  }
}

async function prune(writer, keep) {
  for (const file of syncFilesAmong(await cloudFolder.list())) {
    if (file.writer === writer && !keep.includes(file.name)) await cloudFolder.remove(file.name);
  }
}

async function writeBackup(state, key) {
  if ((await cloudFolder.reach()) === "unavailable") throw new Refusal("cloudUnavailable");
  const snapshot = await takeSnapshotBetweenTaps();
  if (!snapshot) return;
  const { savedAt, payload, revision } = snapshot;

  // Counted before the write, so that no name is ever used twice.
  const [writer, sequence] = [state.writers.at(-1), state.sequence + 1];
  await changeState({ sequence });
  const fileName = syncFileName(savedAt, writer, sequence);
  await writeAndReadBack(fileName, payload, key).catch(async (error) => {
    await cloudFolder.remove(fileName).catch(ignore);
    throw error;
  });

  const goodFiles = namesToKeep([...state.goodFiles, fileName]);
  await changeState({
    goodFiles,
    last: { fileName, savedAt, revision, format: FORMAT },
    failure: null,
  });
  // The backup is safe by now. What can't be removed today is removed after the next one.
  await prune(writer, goodFiles).catch(ignore);
}

const backUp = (isDue) =>
  exclusively(async () => {
    const [state, code] = [await readState(), await readCode()];
    if (!state.enabled || !code || !(await isDue(state))) return;
    try {
      await writeBackup(state, keyOf(code));
    } catch (error) {
      const refusal = refusalOf(error, "backupFailed");
      await changeState({ failure: refusal.code }).catch(ignore);
      throw refusal;
    }
  });

/** The newest file from another phone that she hasn't restored or turned down. */
async function findOffer({ writers, settledStamp }) {
  const files = syncFilesAmong(await cloudFolder.list().catch(() => []));
  return files.find((file) => !writers.includes(file.writer) && file.stamp > settledStamp) ?? null;
}

export const syncApi = {
  async status() {
    const [state, code] = [await readState(), await readCode()];
    // A phone set up from another's system backup has its settings but not its code.
    const enabled = state.enabled && code !== null;
    const reach = await cloudFolder.reach().catch(() => "unavailable");
    const failure = reach === "unavailable" ? "cloudUnavailable" : state.failure;
    return {
      location: cloudFolder.kind,
      enabled,
      last: state.last,
      failure: enabled ? failure : null,
      folderIsOnPhone: enabled && reach === "phone",
      phoneOnly: !enabled || reach !== "cloud" || failure !== null || state.last === null,
      offer: reach === "unavailable" ? null : await findOffer(state),
    };
  },

  readCode,
  newCode,
  /** Keeps a code from `newCode`, once she has saved it somewhere. */
  keepCode: (code) => exclusively(async () => (await readCode()) ?? saveCode(code)),

  /** False if she closes the folder picker. */
  async turnOn() {
    await requireCode();
    if (!(await cloudFolder.connect())) return false;
    await exclusively(() => startWriter({ enabled: true }));
    await syncApi.backUpNow();
    return true;
  },
  turnOff: () => exclusively(() => changeState({ enabled: false })),

  backUpNow: () => backUp(() => true),
  backUpIfChanged: () =>
    backUp(
      async ({ failure, last }) =>
        failure || last?.revision !== (await database.read(readRevision)),
    ),

  declineOffer: (offer) => exclusively(() => changeState({ settledStamp: offer.stamp })),

  async saveFile() {
    const key = keyOf(await requireCode());
    const snapshot = await takeSnapshotBetweenTaps();
    if (!snapshot) throw new Refusal("nothingToBackUp");
    const file = await sealBackup(snapshot.payload, key, cipher);
    return shareFile(savedFileName(snapshot.savedAt), file, "application/octet-stream");
  },
};
