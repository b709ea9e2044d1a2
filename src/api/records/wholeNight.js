import { entries, shifts } from "../../db/schema";
import { Refusal } from "../../domain/errors";
import { isUntimed } from "../../domain/shifts/times";
import { remainderOf } from "../../domain/shifts/totals";
import { entryName } from "../../helpers/recordWords";
import { requireWritable } from "./access";
import { readVisitsOf, removeEntry, removeShift, writeEntry, writeShift } from "./nights";
import { findRecord, readRecord } from "./save";
import { readEntries, readShiftRows, thatDay } from "./shifts";
import { readShop, termsOn } from "./shops";

export async function removeRecords(db, { shopId, shiftIds, entryIds }) {
  if (shiftIds.length > 0) await requireWritable(db, shopId);
  for (const id of entryIds) await removeEntry(db, id);
  for (const id of shiftIds) await removeShift(db, await readRecord(db, shifts, id));
}

const isAmong = (records, { id }) => records.some((record) => record.id === id);

/** A new shift on a night whose visits have no times yet gives them its own, and includes them. */
async function overUntimed(db, input, night) {
  const { id, shopId, businessDate: date, totals } = input;
  const there = await readShiftRows(db, shopId, thatDay(date));
  const untimed = there.find((shift) => isUntimed(shift) && !isAmong(night.shifts, shift));
  if (!untimed || (await findRecord(db, shifts, id))) return input;
  const terms = termsOn(await readShop(db, shopId), date);
  const visits = await readVisitsOf(db, untimed.id);
  return {
    ...input,
    id: untimed.id,
    totals: totals && remainderOf(totals, visits, { terms, date }),
  };
}

/** An entry goes where its shift has gone, unless she gave it a day of its own. */
function placeOfEntry(entry, saved, night, lastShift) {
  if (entry.date !== night.date) return { shopId: night.shopId, date: entry.date, shiftId: null };
  if (saved) return { shopId: saved.shopId, date: saved.date, shiftId: saved.shiftId };
  if (!lastShift) return { shopId: night.shopId, date: night.date, shiftId: null };
  return { shopId: lastShift.shopId, date: lastShift.businessDate, shiftId: lastShift.id };
}

/** The same entry on its day, where the form didn't show it to her. */
async function unseenTwins(db, { shopId, date, kind, yen, fineId = null }, night) {
  const isTwin = (it) => it.kind === kind && it.yen === yen && it.fineId === fineId;
  const there = await readEntries(db, shopId, thatDay(date));
  return there.filter((entry) => isTwin(entry) && !isAmong(night.entries, entry));
}

/** Points a refusal at the row of the form that it is about. */
const inRow = (path) => (error) => {
  if (error instanceof Refusal && error.field) error.field = `${path}.${error.field}`;
  throw error;
};

export async function writeNight(db, night) {
  await removeRecords(db, { shopId: night.shopId, ...night.removed });
  const warnings = [];
  let [lastShift, place] = [null, null];
  for (const [index, typed] of night.shifts.entries()) {
    const input = await overUntimed(db, typed, night);
    const written = await writeShift(db, input).catch(inRow(`shifts.${index}`));
    warnings.push(...written.warnings);
    lastShift = written.shift;
    place = { shopId: lastShift.shopId, date: lastShift.businessDate };
  }
  for (const [index, typed] of night.entries.entries()) {
    const saved = await findRecord(db, entries, typed.id);
    const entry = { ...typed, ...placeOfEntry(typed, saved, night, lastShift) };
    const twins = saved ? [] : await unseenTwins(db, entry, night);
    if (twins.length > 0)
      warnings.push({ kind: "repeatedEntry", names: [entryName({ kind: entry.kind })] });
    await writeEntry(db, entry).catch(inRow(`entries.${index}`));
    if (typed.date !== night.date) place = { shopId: entry.shopId, date: entry.date };
  }
  return { warnings, place: place ?? { shopId: night.shopId, date: night.date } };
}
