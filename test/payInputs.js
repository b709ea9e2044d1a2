import { addDays, momentAt } from "../src/domain/calendar/index.js";

// Small periods for the pay engine, written out by hand in a test.

const momentOn = (date, time) => {
  const [hours, minutes] = time.split(":").map(Number);
  return momentAt(addDays(date, Math.floor(hours / 24)), (hours % 24) * 60 + minutes, "+09:00");
};

/** A shift on a day of June 2027, from `from` to `to`. A visit's `at` is such a time too: "25:30". */
export function shiftOn(day, { from = "20:00", to = "25:00", visits = [], ...more } = {}) {
  const date = addDays("2027-05-31", day);
  return {
    id: `${date} ${from}`,
    businessDate: date,
    start: momentOn(date, from),
    end: to && momentOn(date, to),
    visits: visits.map(({ at, ...visit }, index) => ({
      id: `${date}/${index}`,
      ...(at && { at: momentOn(date, at) }),
      ...visit,
    })),
    ...more,
  };
}

/** 1–15 June 2027, with no tax unless the terms say so. */
export const periodWith = (terms, shifts = [shiftOn(1)], more = {}) => ({
  period: { start: "2027-06-01", end: "2027-06-15" },
  terms: { withholding: { method: "A", rateBp: 0 }, ...terms },
  shifts,
  ...more,
});
