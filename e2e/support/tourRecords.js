import { addDays } from "../../src/domain/calendar/index.js";
import { recordsOf } from "../../test/history.js";
import { LONG_TERMS, nightAtLongSheet } from "../../test/longRuleSheet.js";

export const MOST = 99_999_999;
const NAMES = ["佐藤", "鈴木", "高橋", "田中", "伊藤", "渡辺", "山本"];

/** Six weeks of work in Japanese. `extreme` makes its names long and its amounts the largest. */
export function tourRecords(extreme) {
  const nights = Array.from({ length: 33 }, (_, nth) =>
    nightAtLongSheet(nth + 1, addDays("2027-05-02", nth + Math.floor(nth / 3)), 3),
  );
  const shifts = nights.map(({ shift }) => shift);
  const visits = shifts.flatMap((shift) => shift.visits);
  visits.forEach((visit, index) => (visit.customerId = NAMES[index % NAMES.length]));
  Object.assign(visits.at(-1), { customerId: "regular", designation: "main" });
  visits[0].customerId = "lapsed";

  const regular = {
    id: "regular",
    name: "青木",
    birthday: "06-20",
    memo: "ゴルフ、北海道旅行。赤ワイン",
  };
  const shop = {
    name: "クラブ 蘭",
    paySystem: "slide",
    terms: LONG_TERMS,
    cycle: { type: "twiceMonthly", anchor: null },
    payDays: [
      { closingDay: 15, kind: "date", monthsLater: 0, day: 25 },
      { closingDay: 31, kind: "date", monthsLater: 1, day: 10 },
    ],
  };
  if (extreme) {
    shop.name = "クラブ・グランドエンパイア銀座並木通り本店".repeat(2);
    regular.name += "ホールディングス代表取締役".repeat(2);
    visits.at(-1).sales = MOST;
  }
  const entry = (kind, date) => ({
    id: kind + date,
    date,
    kind,
    label: "田中さん",
    yen: extreme ? MOST : 5000,
  });
  return recordsOf({
    shop,
    shifts,
    customers: [
      regular,
      { id: "lapsed", name: "石井" },
      ...NAMES.map((name) => ({ id: name, name })),
    ],
    entries: [
      ...nights.flatMap(({ entries }) => entries),
      entry("advance", "2027-06-12"),
      entry("bonus", "2027-06-12"),
      entry("bonus", "2027-05-30"),
    ],
    payslips: [
      { id: "may", periodStart: "2027-05-01", periodEnd: "2027-05-15", actualPaid: 150_000 },
    ],
  });
}
