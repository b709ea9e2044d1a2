import { seeded } from "../../../test/random";
import { EARLIEST_DATE } from "../../constants/limits";
import { addMinutes, clockOf } from "../calendar";
import { documentRangeOf } from "../export/document";
import { lateNightMinutesOf } from "../shifts/lateNight";

test("late-night minutes are those of the shift between 22:00 and 05:00", () => {
  const { int } = seeded(1);
  for (let run = 0; run < 100; run++) {
    const start = addMinutes("2027-06-01T00:00+09:00", int(0, 1439));
    const length = int(0, 960);
    const clocks = Array.from({ length }, (_, minute) => (clockOf(start) + minute) % 1440);
    const late = clocks.filter((clock) => clock >= 22 * 60 || clock < 5 * 60);
    expect(lateNightMinutesOf({ start, end: addMinutes(start, length) })).toBe(late.length);
  }
});

test("a document covers whole periods, and at most five years", () => {
  const versions = [{ startsOn: EARLIEST_DATE, cycle: { type: "monthly", anchor: 20 } }];
  expect(documentRangeOf(versions, "2022-06-25", "2027-06-01")).toEqual({
    start: "2022-06-21",
    end: "2027-06-20",
  });
  expect(() => documentRangeOf(versions, "2021-06-25", "2027-06-01")).toThrow("documentTooLong");
});
