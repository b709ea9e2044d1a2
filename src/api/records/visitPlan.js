import { shifts, visits } from "../../db/schema";
import { clockOf } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { check, date as dateSchema, stored } from "../../domain/input/stored";
import { tidyVisit } from "../../domain/shifts/visitItems";
import {
  isFarAhead,
  isFarOutside,
  mayClockIn,
  placeOn,
  wantsClockIn,
} from "../../domain/shifts/visitNight";
import { visitSchema } from "../../domain/shifts/visitSchema";
import { requireWritable } from "./access";
import { findRecord, readRecord } from "./save";
import { openShift } from "./shifts";
import { readShop } from "./shops";
import { holdNight, likelyNight, readNight } from "./visitNights";
import { totalsQuestion } from "./visitTotals";

const VISIT = visitSchema(stored);

/**
 * A place is a shift (`shiftId`), a business day (`shopId`, `date`) or a shop's likeliest night.
 * A saved visit's `home` shift fills in what it leaves out.
 */
export async function readPlace(db, place, home) {
  const named = place.shiftId ? await readRecord(db, shifts, place.shiftId) : null;
  const shop = await readShop(db, named?.shopId ?? place.shopId ?? home.shopId);
  const date =
    named?.businessDate ?? place.date ?? home?.businessDate ?? (await likelyNight(db, shop));
  const night = await readNight(db, shop, check(dateSchema, date));
  return { shop, night, named };
}

/** Where a visit would be saved, and the `questions` that this raises. It writes nothing. */
export async function planVisit(db, place, input) {
  const { clock, customerName, clocksIn, ...fields } = check(VISIT, input);
  const saved = await findRecord(db, visits, fields.id);
  const home = saved && (await readRecord(db, shifts, saved.shiftId));
  const { shop, night, named } = await readPlace(db, place, home);
  await requireWritable(db, shop.id, (home ?? { shopId: shop.id }).shopId);

  const candidates = named ? [named] : night.shifts;
  const staysPut = candidates.some(({ id }) => id === home?.id) && clockOf(saved.at) === clock;
  const { shift, at } = staysPut
    ? { shift: home, at: saved.at }
    : placeOn({ ...night, shifts: candidates }, clock);
  if (!shift && night.date > night.today) throw new Refusal("nightToCome", { field: "date" });

  const visit = tidyVisit({ ...fields, at });
  const isFar = shift && !staysPut && isFarOutside(shift, visit, night.now);
  const isAhead = !staysPut && isFarAhead(at, night.now);
  const homeShop = home && home.shopId !== shop.id ? await readShop(db, home.shopId) : shop;
  const questions = [
    ...(isFar ? [{ kind: "outside", shift, at }] : []),
    ...(isAhead && !isFar ? [{ kind: "ahead", date: night.date, at }] : []),
    ...(home && home.id === shift?.id
      ? totalsQuestion("changes", shop, home, saved, visit)
      : [
          ...totalsQuestion("leaves", homeShop, home, saved, null),
          ...totalsQuestion("joins", shop, shift, null, visit),
        ]),
  ];
  const startsShift = !saved && mayClockIn(night, at) && wantsClockIn({ ...visit, clocksIn });
  return { saved, visit, customerName, shop, night, shift, startsShift, questions };
}

export async function shiftFor(db, { shop, night, shift, visit, startsShift }) {
  if (startsShift) return (await openShift(db, shop.id, night.date, visit.at)).shift;
  return shift ?? holdNight(db, shop.id, night.date, visit.at);
}
