import { addDays, clockOf, clockText } from "../calendar/index.js";
import { textOf, textUnlessZero } from "../input/typed.js";
import { perUseItems, sameValue } from "../shop/versions.js";
import { itemsAsRows, withRowsFor } from "./itemRows.js";
import { isForgotten, isUntimed } from "./times.js";
import { nightTotals } from "./totals.js";

// A night as the text of its form. `night` is what `nightApi.get` gives.

// She can change the date or the shop, so the form has a row for everything that could apply.
const everyTerms = ({ shops }) => shops.flatMap((shop) => shop.versions.map(({ terms }) => terms));

function usesAsRows(night, uses) {
  const items = everyTerms(night).flatMap(perUseItems);
  const ids = new Set([...items.map((item) => item.id), ...uses.map((use) => use.deductionId)]);
  return [...ids].map((deductionId) => {
    const use = uses.find((each) => each.deductionId === deductionId);
    return { deductionId, used: Boolean(use), yen: textOf(use?.yen) };
  });
}

export function totalsAsRows(night, shift) {
  const { sales, items } = nightTotals(shift, night);
  const rows = everyTerms(night).reduce(
    (soFar, terms) => withRowsFor(terms.backs, soFar),
    itemsAsRows(night.terms.backs, items),
  );
  return { sales: textUnlessZero(sales), items: rows };
}

/** Her last night's ride and hair, for a shift that has none yet. A second shift repeats no fee. */
export function suggestedUses({ shifts, usual, terms }, saved, justEndedId) {
  const isFresh = !saved || isUntimed(saved) || saved.id === justEndedId;
  if (!isFresh || shifts.some((shift) => shift !== saved) || saved?.uses.length > 0) return [];
  return usual.uses.filter((use) => perUseItems(terms).some(({ id }) => id === use.deductionId));
}

const clocksOf = ({ start, end }) => ({
  startClock: clockOf(start),
  endClock: end && clockOf(end),
});

/** The row of a `saved` shift, or of a new one with her usual times. */
export function shiftRowOf(night, { id, saved = null, justEndedId }) {
  const hasTimes = saved && !isUntimed(saved);
  const { startClock, endClock, breakMinutes } = hasTimes
    ? { ...saved, ...clocksOf(saved) }
    : night.usual;
  const isSecond = !saved && night.shifts.length > 0;
  const timeText = (clock) => (clock === null || isSecond ? "" : clockText(clock));
  return {
    id,
    shopId: night.shop.id,
    businessDate: night.date,
    startClock: timeText(startClock),
    endClock: timeText(endClock),
    breakMinutes: isSecond ? "" : textUnlessZero(breakMinutes),
    standbyMinutes: textUnlessZero(saved?.standbyMinutes),
    rate: textOf(saved?.rate),
    uses: usesAsRows(night, [...(saved?.uses ?? []), ...suggestedUses(night, saved, justEndedId)]),
    totals: totalsAsRows(night, saved ?? { totals: null, visits: [] }),
  };
}

/** A blank end means that she is still in, which she can't be on an old night or a forgotten one. */
export const needsEnd = (night, saved) =>
  saved?.end === null ? isForgotten(saved, night.now) : night.date < addDays(night.today, -1);

export const entryRowOf = (night, { id, kind, label = "", yen, fineId = null, minutes, date }) => ({
  id,
  kind,
  label,
  fineId,
  date: date ?? night.date,
  yen: textOf(yen),
  minutes: textUnlessZero(minutes),
});

/**
 * The form as it opens. An empty night starts with a shift, unless she came to `add` an entry.
 * `newId` names the records that she may add, so that a second tap on Save finds them there.
 */
export function nightFormOf(night, { add, justEndedId }, newId) {
  const isEmpty = night.shifts.length + night.entries.length === 0;
  const addsShift = add === "shift" || (isEmpty && add !== "entry");
  return {
    shifts: [
      ...night.shifts.map((saved) => shiftRowOf(night, { id: saved.id, saved, justEndedId })),
      ...(addsShift ? [shiftRowOf(night, { id: newId() })] : []),
    ],
    entries: [...night.entries, ...(add === "entry" ? [{ id: newId(), kind: "advance" }] : [])].map(
      (entry) => entryRowOf(night, entry),
    ),
    advance: { id: newId(), yen: "" },
  };
}

/** On an empty night she has added only an entry, such as a fine or an advance on a day off, to what `opened`. */
export const isShiftInDoubt = (night, opened, form) =>
  night.shifts.length === 0 &&
  opened.shifts.length === 1 &&
  (form.entries.length > 0 || form.advance.yen !== "") &&
  sameValue(form.shifts, opened.shifts);
