import { backsEarned, buildStatement, nightIn } from "../pay/index.js";
import { endedAt, isForgotten, resolveTimes } from "./times.js";

/** The night's part of its period's statement, without the lines that come to nothing. */
export function nightPayOf(statement, date) {
  const night = nightIn(statement, date);
  const entryLines = night.lines.filter(({ line }) => line.entryId);
  return {
    ...night,
    lines: night.lines.filter(({ line, amount }) => amount !== 0 || line.entryId),
    amounts: Object.fromEntries(entryLines.map(({ line, amount }) => [line.entryId, amount])),
  };
}

/** Whether a line is one that she logged for that night: a fee by use, or an entry. */
export const isLogged = ({ line }) => line.charged === "perUse" || Boolean(line.entryId);

/** `shifts`, with the `back` that each visit earned. */
export function withBacks(shifts, statement) {
  const earned = backsEarned(statement);
  return shifts.map((shift) => ({
    ...shift,
    visits: shift.visits.map((visit) => ({ ...visit, back: earned[visit.id] ?? 0 })),
  }));
}

/** What `night` would pay with the records that she is typing, or null if they are moving away. */
export function previewPay({ shop, date, input, now, shifts: savedShifts }, draft) {
  const isHere = (shift) => shift.shopId === shop.id && shift.businessDate === date;
  if (!draft.shifts.every(isHere)) return null;

  const shifts = draft.shifts.map((typed) => {
    const saved = savedShifts.find(({ id }) => id === typed.id);
    const shift = { visits: [], ...saved, ...typed, ...resolveTimes(typed, saved, shop, shop) };
    const isRunning = shift.end === null && !isForgotten(shift, now);
    return isRunning ? { ...shift, ...endedAt(shift, now) } : shift;
  });
  const drafted = {
    ...input,
    shifts: [...input.shifts.filter((shift) => shift.businessDate !== date), ...shifts],
    entries: [
      ...input.entries.filter((entry) => entry.date !== date),
      ...draft.entries.filter((entry) => entry.date === date),
    ],
  };
  return nightPayOf(buildStatement(drafted), date);
}
