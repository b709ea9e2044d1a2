import { deviceStore } from "../../services/deviceStore";
import { createQueue } from "../../services/queue";
import { newId } from "../../services/random";
import { secretStore } from "../../services/secretStore";

/** Files are pruned only by their own writer, so dropping it leaves every earlier file alone. */
export const NO_WRITER = {
  writer: null,
  sequence: 0,
  /** The `{ writer, sequence }` of the file that these records went on from. */
  follows: null,
  /** The writer's files that were read back whole. */
  goodFiles: [],
  /** Its files that were begun or pruned, and may still be in the folder. */
  leftovers: [],
  /** `{ fileName, savedAt, revision, format }` */
  last: null,
  triedAt: null,
  failure: null,
  failureDetails: {},
};

const INITIAL = {
  ...NO_WRITER,
  enabled: false,
  /** It is off by her own choice, which a restore must not undo. */
  turnedOff: false,
  /** Sync was on in the phone that this one was set up from. */
  moved: false,
  /** She has been shown the recovery code, but hasn't said that she saved it. */
  codeUnsaved: false,
  // See `isNews` and `needsReminder` for these.
  seen: {},
  settledStamp: "",
  left: null,
  reminded: false,
  /** Another phone's file, as found on the date `lookedOn`. */
  offer: null,
  lookedOn: null,
};

/** Version 0.1.1 kept a list of its writers, the current one last. */
function upgraded({ writers = [], ...state }) {
  if (writers.length === 0) return state;
  const writer = writers.at(-1);
  const finished = writers.map((id) => [id, Number.MAX_SAFE_INTEGER]);
  return { ...state, writer, seen: { ...Object.fromEntries(finished), [writer]: state.sequence } };
}

export const readCode = () => secretStore.get("recoveryCode");
export const saveCode = (code) => secretStore.set("recoveryCode", code);

const markOf = ({ writer, sequence }) => `${writer}-${sequence}`;

/**
 * The system's own backup brings this state to a new phone without the secure store, or brings an
 * old state back to the same phone. Either way its writer has files that it doesn't know of.
 */
async function load() {
  const state = { ...INITIAL, ...upgraded((await deviceStore.get("sync")) ?? {}) };
  if (!state.writer && !state.enabled) return state;
  const asNew = { ...state, ...NO_WRITER, lookedOn: null };
  if (!(await readCode())) return { ...asNew, enabled: false, moved: state.enabled };
  const mark = await secretStore.get("lastFile");
  return state.writer && mark && mark !== markOf(state) ? asNew : state;
}

// Nothing in this queue waits for the cloud, so a restore never does.
const enqueue = createQueue();

export const readState = () => enqueue(load);

/** Saves the changes that `changesTo(state)` gives, and resolves to the new state. */
export const changeState = (changesTo) =>
  enqueue(async () => {
    const state = await load();
    const changed = { ...state, ...(await changesTo(state)) };
    await deviceStore.set("sync", changed);
    return changed;
  });

export const havingSeen = ({ seen }, { writer, sequence }) => ({
  seen: { ...seen, [writer]: Math.max(sequence, seen[writer] ?? 0) },
});

/** Takes the next name before its file is written, so that no name is ever used twice. */
export async function claimFile(nameOf) {
  const { writer, leftovers } = await changeState(async (state) => {
    const next = { writer: state.writer ?? newId().slice(0, 8), sequence: state.sequence + 1 };
    await secretStore.set("lastFile", markOf(next));
    return {
      ...next,
      ...havingSeen(state, next),
      leftovers: [...state.leftovers, nameOf({ ...state, ...next })],
    };
  });
  return { writer, fileName: leftovers.at(-1) };
}

/** These records are now also somewhere other than this phone. */
export const leftThePhone = (at, revision) => ({ left: { at, revision }, reminded: false });
