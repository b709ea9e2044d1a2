import { codeOf, KEY_BYTES, keyOf } from "../../domain/backup/recoveryCode";
import { Refusal } from "../../domain/errors";
import { createQueue } from "../../services/queue";
import { randomBytes } from "../../services/random";
import { changeState, readCode, readState, saveCode } from "./syncState";

const enqueue = createQueue();

/** The one place that sets the code, and only on a phone that has none. Gives the phone's code. */
const keepFirst = (code, codeUnsaved) =>
  enqueue(async () => {
    const kept = await readCode();
    if (kept) return kept;
    await changeState(() => ({ codeUnsaved }));
    await saveCode(code);
    return code;
  });

export const codeApi = {
  read: readCode,
  /** The code is kept before she sees it, since she may copy it and then close the sheet. */
  show: () => keepFirst(codeOf(randomBytes(KEY_BYTES)), true),
  /** She has typed this one, so she holds it. */
  adopt: (code) => keepFirst(code, false),
  confirmSaved: () => changeState(() => ({ codeUnsaved: false })),
  isSaved: async () => Boolean(await readCode()) && !(await readState()).codeUnsaved,
};

/** No backup is made under a code that she hasn't said she has saved. */
export async function requireKey() {
  if (!(await codeApi.isSaved())) throw new Refusal("codeNeeded");
  return keyOf(await readCode());
}
