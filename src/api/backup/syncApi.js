import { isNull, min } from "drizzle-orm";
import { database, readRevision } from "../../db/database";
import { shifts, shops } from "../../db/schema";
import { sealBackup } from "../../domain/backup/envelope";
import { savedFileName } from "../../domain/backup/fileNames";
import { minutesToWait, needsReminder } from "../../domain/backup/schedule";
import { FORMAT } from "../../domain/backup/upgrades";
import { Refusal, refusalOf } from "../../domain/errors";
import { cipher } from "../../services/cipher";
import { now } from "../../services/clock";
import { cloudFolder } from "../../services/cloud/folder";
import { shareFile } from "../../services/files";
import { createQueue } from "../../services/queue";
import { cloud } from "./cloud";
import { requireKey } from "./codeApi";
import { declineOffer, lookForOffer } from "./offers";
import { takeSnapshotBetweenTaps } from "./snapshot";
import { changeState, leftThePhone, NO_WRITER, readState } from "./syncState";
import { checkReadBack, writeBackup } from "./writeBackup";

const oneAtATime = createQueue();
const ignore = () => {};

async function backUp() {
  try {
    await writeBackup(await requireKey());
  } catch (error) {
    const refusal = refusalOf(error, "backupFailed");
    const { code: failure, details: failureDetails } = refusal;
    await changeState(() => ({ failure, failureDetails, triedAt: now() })).catch(ignore);
    throw refusal;
  }
}

const readProgress = () =>
  database.read(async (db) => ({
    revision: await readRevision(db),
    isClockedIn: (await db.$count(shifts, isNull(shifts.end))) > 0,
    ...(await db
      .select({ since: min(shops.createdAt) })
      .from(shops)
      .get()),
  }));

export const syncApi = {
  /** It never lists the folder, and with sync off never touches it. */
  async status() {
    const state = await readState();
    const { enabled, moved, last, offer, failureDetails } = state;
    const reach = enabled ? await cloud.reach() : null;
    const failure = reach === "unavailable" ? "cloudUnavailable" : enabled ? state.failure : null;
    const phoneOnly = reach !== "cloud" || failure !== null || last === null;
    // iOS uploads the file when it chooses, and the library can't tell whether it has.
    const stored = cloudFolder.kind === "iCloud" ? "handedToICloud" : "inCloud";
    return {
      location: cloudFolder.kind,
      state: phoneOnly ? "phoneOnly" : stored,
      enabled,
      moved,
      last,
      offer,
      failure,
      failureDetails,
      phoneOnly,
      folderIsOnPhone: reach === "phone",
      remind: phoneOnly && needsReminder(state, await readProgress(), now()),
    };
  },

  /** False if she closes the folder picker. */
  async turnOn() {
    await requireKey();
    if (!(await cloud.connect())) return false;
    await changeState(({ writer, sequence, follows }) => ({
      ...NO_WRITER,
      follows: writer ? { writer, sequence } : follows,
      enabled: true,
      turnedOff: false,
      moved: false,
    }));
    await lookForOffer({ asked: true }).catch(ignore);
    await syncApi.backUpNow();
    return true;
  },
  turnOff: () => changeState(() => ({ enabled: false, turnedOff: true, moved: false })),

  backUpNow: () => oneAtATime(async () => void ((await readState()).enabled && (await backUp()))),

  /** Backs up what is new. If her shift holds that back, resolves to the minutes left; else to 0. */
  backUpIfDue: () =>
    oneAtATime(async () => {
      const state = await readState();
      if (!state.enabled) return 0;
      const { revision, isClockedIn } = await readProgress();
      const { failure, last } = state;
      if (!failure && last?.revision === revision && last.format === FORMAT) return 0;
      const minutes = minutesToWait(state, isClockedIn, now());
      if (minutes === 0) await backUp();
      return minutes;
    }),

  lookForOffer,
  declineOffer,
  dismissReminder: () => changeState(() => ({ reminded: true })),

  /** False if she closes the share sheet. */
  async saveFile() {
    const key = await requireKey();
    const snapshot = await takeSnapshotBetweenTaps();
    if (!snapshot) throw new Refusal("nothingToBackUp");
    const { savedAt, payload, revision } = snapshot;
    const file = await sealBackup(payload, key, cipher);
    await checkReadBack(() => file, payload, key);
    if (!(await shareFile(savedFileName(savedAt), file, "application/octet-stream"))) return false;
    await changeState(() => leftThePhone(savedAt, revision));
    return true;
  },
};
