import { addDays, epochMinuteOf, momentAt, offsetOf } from "../calendar/index.js";

// Clocking out after the cutoff, and the sheet that follows it, are still that night's work.
const GRACE_MINUTES = 30;

/**
 * "entered" or "changed" if `record` was written after its business day, else null. `shift` is the
 * shift that it is or belongs to; a dated entry has none.
 */
export function latenessOf(record, { date, cutoffMinutes, shift }) {
  const offset = offsetOf(shift?.start ?? record.createdAt);
  const dayEnds = epochMinuteOf(momentAt(addDays(date, 1), cutoffMinutes, offset));
  const shiftEnds = shift?.end ? epochMinuteOf(shift.end) + GRACE_MINUTES : dayEnds;
  const isLate = (moment) => epochMinuteOf(moment) >= Math.max(dayEnds, shiftEnds);

  if (isLate(record.createdAt)) return "entered";
  return isLate(record.updatedAt) ? "changed" : null;
}
