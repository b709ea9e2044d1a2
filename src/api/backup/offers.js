import { database } from "../../db/database";
import { isNews, lastOfEachWriter } from "../../domain/backup/choice";
import { dateOf, minutesBetween } from "../../domain/calendar";
import { now } from "../../services/clock";
import { cloudFolder } from "../../services/cloud/folder";
import { cloud, ranked } from "./cloud";
import { readSummary } from "./snapshot";
import { changeState, havingSeen, readState } from "./syncState";

const isGoneFrom = (files, last) =>
  last !== null &&
  minutesBetween(last.savedAt, now()) > 24 * 60 &&
  !files.some(({ name }) => name === last.fileName);

/** Remembers the best of the listed `files` that this phone hasn't written, restored or declined. */
export async function noteOffer(files) {
  const [state, phone] = [await readState(), await database.read(readSummary)];
  const [best] = await ranked(
    lastOfEachWriter(files).filter((file) => isNews(file, files, state, phone)),
  );
  await changeState((latest) => ({
    offer: best && isNews(best, files, latest, phone) ? best : null,
    lookedOn: dateOf(now()),
    // She may have emptied the folder. A listing can be late, but not by a day.
    ...(isGoneFrom(files, latest.last) && { last: null, left: null }),
  }));
}

/** Listing an Android folder holds the screen, so by itself it happens only daily, with sync on. */
export async function lookForOffer({ asked = false } = {}) {
  const { enabled, lookedOn } = await readState();
  const isDue = enabled && (asked || lookedOn !== dateOf(now()));
  if (cloudFolder.kind === "folder" && !isDue) return;
  if ((await cloud.reach()) !== "unavailable") await noteOffer(await cloud.list());
}

/** She keeps this phone's records. Only what is written from now on is offered again. */
export async function declineOffer(offer) {
  const listed = await cloud.list().catch(() => []);
  await changeState((state) => ({
    ...[offer, ...listed].reduce(havingSeen, state),
    offer: null,
    moved: false,
  }));
}
