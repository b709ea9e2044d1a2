import { sameBytes, sealBackup, unsealBackup } from "../../domain/backup/envelope";
import { namesToKeep, syncFileName } from "../../domain/backup/fileNames";
import { FORMAT } from "../../domain/backup/upgrades";
import { Refusal } from "../../domain/errors";
import { cipher } from "../../services/cipher";
import { cloud } from "./cloud";
import { takeSnapshotBetweenTaps } from "./snapshot";
import { changeState, claimFile, leftThePhone } from "./syncState";

const ignore = () => {};

/** A file is good only if what it unlocks to is what was written. */
export async function checkReadBack(readFile, payload, key) {
  try {
    const opened = await unsealBackup(await readFile(), key, cipher);
    if (!sameBytes(opened, payload)) throw new Error("The file holds other bytes");
  } catch (cause) {
    throw new Refusal("readBackFailed", { cause });
  }
}

/** A restore or a new folder ends a writer, perhaps while one of its files is on its way. */
const changeWriter = (writer, changesTo) =>
  changeState((state) => (state.writer === writer ? changesTo(state) : {}));

/** What can't be removed now stays a leftover, and is removed after the next backup. */
async function remove(writer, names) {
  const removed = [];
  for (const name of names) await cloud.remove(name).then(() => removed.push(name), ignore);
  await changeWriter(writer, ({ leftovers }) => ({
    leftovers: leftovers.filter((name) => !removed.includes(name)),
  }));
}

/** Writes a new file and reads it back, and only then prunes this writer's older ones. */
export async function writeBackup(key) {
  const reach = await cloud.reach();
  if (reach === "unavailable") throw new Refusal("cloudUnavailable");
  const snapshot = await takeSnapshotBetweenTaps();
  if (!snapshot) return;
  const { savedAt, payload, revision } = snapshot;
  const file = await sealBackup(payload, key, cipher);

  const { writer, fileName } = await claimFile((next) => syncFileName(snapshot, next));
  try {
    await cloud.write(fileName, file);
    await checkReadBack(() => cloud.read(fileName), payload, key);
  } catch (error) {
    // It stays a leftover too, since a write that was given up on may still arrive.
    await cloud.remove(fileName).catch(ignore);
    throw error;
  }

  const state = await changeWriter(writer, ({ goodFiles, leftovers }) => {
    const kept = namesToKeep([...goodFiles, fileName]);
    return {
      goodFiles: kept,
      leftovers: [...goodFiles, ...leftovers].filter((name) => !kept.includes(name)),
      last: { fileName, savedAt, revision, format: FORMAT },
      triedAt: savedAt,
      failure: null,
      ...(reach === "cloud" && leftThePhone(savedAt, revision)),
    };
  });
  if (state.writer === writer && state.leftovers.length > 0) await remove(writer, state.leftovers);
}
