import { isUnexpected } from "../domain/errors";
import { traceOf } from "../domain/errorTrace";
import { now } from "./clock";
import { deviceStore } from "./deviceStore";
import { createQueue } from "./queue";
import { createSignal } from "./signal";

const MOST_ENTRIES = 20;
const enqueue = createQueue();
const reports = createSignal();

const readEntries = async () => (await deviceStore.get("errorLog")) ?? [];

/** The newest first. */
export const readErrorLog = () => enqueue(readEntries);
export const onErrorReported = reports.subscribe;

/**
 * Every caught error comes here, and the unexpected ones go to the console and the log. `during`
 * is a word from the code, such as "read". It never throws, and resolves once the log is written.
 */
export async function reportError(error, during) {
  if (!isUnexpected(error)) return;
  const trace = traceOf(error);
  // A phone's console is its system log, which goes into bug reports.
  const isPrivate = globalThis.__DEV__ || globalThis.document;
  console.error(`Unexpected error (${during})`, isPrivate ? error : trace);
  const entry = `${now()} ${during}\n${trace}`;
  const saved = enqueue(async () =>
    deviceStore.set("errorLog", [entry, ...(await readEntries())].slice(0, MOST_ENTRIES)),
  );
  reports.announce(error);
  // With its storage failing, the console is all that is left.
  await saved.catch(() => {});
}
