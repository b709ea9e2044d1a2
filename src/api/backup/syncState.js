import { codeOf, KEY_BYTES } from "../../domain/backup/recoveryCode";
import { Refusal } from "../../domain/errors";
import { deviceStore } from "../../services/deviceStore";
import { createQueue } from "../../services/queue";
import { newId, randomBytes } from "../../services/random";
import { secretStore } from "../../services/secretStore";

const INITIAL = {
  enabled: false,
  /** The ids this phone has written under, the current one last. */
  writers: [],
  sequence: 0,
  /** The current writer's files that were read back whole. */
  goodFiles: [],
  /** `{ fileName, savedAt, revision, format }` */
  last: null,
  failure: null,
  /** Other phones' files up to this stamp have been restored or turned down. */
  settledStamp: "",
};

/** Backups, restores and changes to this state take turns. */
export const exclusively = createQueue();

export const readState = async () => ({ ...INITIAL, ...(await deviceStore.get("sync")) });

export async function changeState(changes) {
  await deviceStore.set("sync", { ...(await readState()), ...changes });
}

/** Files are pruned only by their own writer, so a new one leaves every earlier file alone. */
export async function startWriter(changes) {
  const { writers } = await readState();
  const writer = newId().slice(0, 8);
  await changeState({
    writers: [...writers, writer],
    sequence: 0,
    goodFiles: [],
    last: null,
    failure: null,
    ...changes,
  });
}

export const readCode = () => secretStore.get("recoveryCode");
export const saveCode = (code) => secretStore.set("recoveryCode", code);
export const newCode = () => codeOf(randomBytes(KEY_BYTES));

export async function requireCode() {
  const code = await readCode();
  if (!code) throw new Refusal("codeNeeded");
  return code;
}
