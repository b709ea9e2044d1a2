import { eq } from "drizzle-orm";
import { entries, shifts, visits } from "../../db/schema";
import { addMinutes, daysBetween } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { check, date as dateSchema, stored } from "../../domain/input/stored";
import { repeatedFees, unpricedItems } from "../../domain/shifts/warnings";
import { entrySchema, shiftSchema } from "../../domain/shifts/schema";
import {
  checkLength,
  endedAt,
  hasStarted,
  isMisdated,
  resolveTimes,
} from "../../domain/shifts/times";
import { backName } from "../../helpers/recordWords";
import { now } from "../../services/clock";
import { requireWritable } from "./access";
import { refreshLastVisits } from "./customers";
import { moveDailyPay } from "./payslipMoves";
import { deleteRecord, differsFrom, findRecord, readRecord, saveRecord } from "./save";
import { checkOverlaps, findOpenShift, readEntries, readShiftRows, thatDay } from "./shifts";
import { readShop, termsOn, todayAt } from "./shops";

// Every write that can move or remove a shift is here, so that what belongs to it always follows.

const SHIFT = shiftSchema(stored);
const ENTRY = entrySchema(stored);

export const readVisitsOf = (db, shiftId) =>
  db.select().from(visits).where(eq(visits.shiftId, shiftId));

async function othersThatNight(db, { id, shopId, businessDate }) {
  return (await readShiftRows(db, shopId, thatDay(businessDate))).filter((each) => each.id !== id);
}

/** A shift's own entries. The night's last shift also has those that name no shift. */
export async function readEntriesOf(db, shift) {
  const isAlone = (await othersThatNight(db, shift)).length === 0;
  const thatNight = await readEntries(db, shift.shopId, thatDay(shift.businessDate));
  return thatNight.filter(({ shiftId }) => (shiftId === null ? isAlone : shiftId === shift.id));
}

export async function moveEntries(db, own, { id, shopId, businessDate }) {
  for (const entry of own) {
    await saveRecord(db, entries, entry, { shopId, date: businessDate, shiftId: id });
  }
}

async function checkStillIn(db, shift, saved) {
  if (saved?.end !== null && (await findOpenShift(db))) {
    throw new Refusal("shiftStillOpen", { field: "endClock" });
  }
  if (!hasStarted(shift, now())) throw new Refusal("startsLater", { field: "startClock" });
}

/** She can always clock out, so a read-only shop takes its open shift's end, and a start if need be. */
function onlyEnds(saved, { end, ...shift }) {
  if (saved?.end !== null || end === null) return false;
  const { businessDate, start, ...rest } = shift;
  return !differsFrom(saved, isMisdated(saved, now()) ? rest : shift);
}

/** Standby that was running stops with the shift, unless she has typed its minutes herself. */
function standbyOnEnding(shift, saved) {
  if (shift.end === null || !saved?.standbySince) return {};
  const isTyped = shift.standbyMinutes !== saved.standbyMinutes;
  return isTyped ? { standbySince: null } : endedAt({ ...saved, ...shift }, shift.end);
}

/** Saves a shift given by its clock times. Returns it, and what she should be warned of. */
export async function writeShift(db, input) {
  const { startClock, endClock, ...fields } = check(SHIFT, input);
  const saved = await findRecord(db, shifts, fields.id);
  const shop = await readShop(db, fields.shopId);
  const oldShop = saved && saved.shopId !== shop.id ? await readShop(db, saved.shopId) : shop;
  const times = resolveTimes({ ...fields, startClock, endClock }, saved, oldShop, shop);
  const shift = { ...fields, ...times };
  if (saved && !differsFrom(saved, shift)) return { shift, warnings: [] };
  check(dateSchema, shift.businessDate);
  checkLength(shift);

  if (!onlyEnds(saved, shift)) await requireWritable(db, shop.id, oldShop.id);
  if (shift.end === null) await checkStillIn(db, shift, saved);

  const { shopId, businessDate, start, end } = shift;
  const isRetimed = !saved || differsFrom(saved, { shopId, start, end });
  const overlapped = isRetimed ? await checkOverlaps(db, shift) : [];
  const isMoved = Boolean(saved) && differsFrom(saved, { shopId, businessDate });
  const ownVisits = isMoved ? await readVisitsOf(db, saved.id) : [];
  const ownEntries = isMoved ? await readEntriesOf(db, saved) : [];

  if (businessDate > todayAt(shop) && isMoved && (ownVisits.length > 0 || shift.totals)) {
    throw new Refusal("nightToCome", { field: "businessDate" });
  }

  if (isMoved && oldShop === shop)
    await moveDailyPay(db, shop, [{ from: saved.businessDate, to: businessDate }]);
  await saveRecord(db, shifts, saved, { ...shift, ...standbyOnEnding(shift, saved) });
  await moveEntries(db, ownEntries, shift);
  for (const visit of ownVisits) {
    const days = daysBetween(saved.businessDate, fields.businessDate);
    await saveRecord(db, visits, visit, { at: addMinutes(visit.at, days * 24 * 60) });
  }
  await refreshCustomersOf(db, ownVisits);

  const terms = termsOn(shop, businessDate);
  const records = {
    ...shift,
    businessDate: saved?.businessDate,
    visits: ownVisits,
    entries: ownEntries,
  };
  const warnings = {
    overlapsShop: overlapped,
    unpriced: isMoved
      ? unpricedItems(records, termsOn(oldShop, saved.businessDate), terms).map(backName)
      : [],
    repeatedFees: repeatedFees(
      shift,
      isMoved ? null : saved,
      await othersThatNight(db, shift),
      terms,
    ),
  };
  return {
    shift,
    warnings: Object.entries(warnings)
      .filter(([, names]) => names.length > 0)
      .map(([kind, names]) => ({ kind, names })),
  };
}

const refreshCustomersOf = (db, ownVisits) =>
  refreshLastVisits(
    db,
    ownVisits.map((visit) => visit.customerId),
  );

export async function removeShift(db, shift) {
  const ownVisits = await readVisitsOf(db, shift.id);
  for (const { id } of await readEntriesOf(db, shift)) await deleteRecord(db, entries, id);
  await deleteRecord(db, shifts, shift.id);
  await refreshCustomersOf(db, ownVisits);
}

/** An entry stays tied to its shift only while it is on that shift's night. */
export async function writeEntry(db, input) {
  const entry = check(ENTRY, input);
  const saved = await findRecord(db, entries, entry.id);
  const shift = entry.shiftId && (await findRecord(db, shifts, entry.shiftId));
  const isWithShift = shift?.shopId === entry.shopId && shift.businessDate === entry.date;
  const values = { ...entry, shiftId: isWithShift ? shift.id : null };
  if (saved && !differsFrom(saved, values)) return;
  await requireWritable(db, entry.shopId, saved?.shopId ?? entry.shopId);
  await saveRecord(db, entries, saved, values);
}

export async function removeEntry(db, entryId) {
  await requireWritable(db, (await readRecord(db, entries, entryId)).shopId);
  await deleteRecord(db, entries, entryId);
}
