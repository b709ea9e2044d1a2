const DAY_MS = 86_400_000;

/** The date of a time in UTC, or of some days later. */
export const dateAt = (time, daysLater = 0) =>
  new Date(time + daysLater * DAY_MS).toISOString().slice(0, 10);

// A bare `YYYY-MM-DD` parses as UTC, so no time zone or daylight saving reaches this arithmetic.
export const addDays = (date, days) => dateAt(Date.parse(date), days);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const datesBetween = (start, end) =>
  Array.from({ length: daysBetween(start, end) + 1 }, (_, index) => addDays(start, index));

export const isDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
