import { seeded } from "../../../../test/random.js";
import { periodContaining } from "../../calendar/index.js";
import { sumOf } from "../../lists.js";
import { accountsOf, owingAmong, totalOwed } from "../account.js";
import { accountToCheck, likeliestPaid, nextToBePaid } from "../expecting.js";
import { NO_PAYMENTS } from "../schema.js";
import { extraOf, partFor, repaysWith, settlementsFor } from "../settling.js";

const LATER = "2028-06-01";
const startOf = (month) => `2027-${String(month).padStart(2, "0")}-01`;
const paying = (...amounts) => amounts.map((yen) => ({ date: null, yen }));
const repaying = (month, yen) => ({ repays: [{ periodStart: startOf(month), yen }] });

/** `paid` is one amount, a list of payments or null. */
const entry = (month, due, paid = null, more = {}) => ({
  ...NO_PAYMENTS,
  period: periodContaining(startOf(month), { type: "monthly", anchor: 31 }),
  payDay: null,
  due,
  payments: typeof paid === "number" ? paying(paid) : (paid ?? []),
  ...more,
});
const standing = (...entries) =>
  accountsOf(entries, LATER).map(({ state, balance }) => [state, balance]);

test.each([
  ["waiting", "2027-06-30", entry(6, 100)],
  ["waiting", "2027-07-09", entry(6, 100, null, { payDay: "2027-07-10" })],
  ["unchecked", "2027-07-10", entry(6, 100, null, { payDay: "2027-07-10" })],
  ["unchecked", "2027-07-01", entry(6, 100)],
  ["matched", LATER, entry(6, 100, 100)],
  ["matched", LATER, entry(6, 100, paying(60, 40))],
  ["matched", LATER, entry(6, 0, 0)],
  ["short", LATER, entry(6, 100, 99)],
  ["unpaid", LATER, entry(6, 100, 0)],
  ["over", LATER, entry(6, 100, 101)],
  ["settled", LATER, entry(6, 100, [...paying(60), { date: "2027-08-01", yen: 40 }])],
  ["settled", LATER, entry(6, 100, 101, { accepted: 1 })],
])("a period is %s on %s (%#)", (state, today, june) => {
  expect(accountsOf([june], today)[0].state).toBe(state);
});

test("pay that is still being earned isn't owed yet", () => {
  const owedOn = (today) => totalOwed(accountsOf([entry(6, 100, 60)], today));
  expect([owedOn("2027-06-30"), owedOn("2027-07-01")]).toEqual([0, 40]);
});

test("a part paid ahead leaves the rest to come on pay day, and owed only from then", () => {
  const june = entry(6, 100, [{ date: "2027-07-05", yen: 20 }], { payDay: "2027-07-10" });
  const on = (today) => accountsOf([june], today);
  expect(nextToBePaid(on("2027-07-05"), "2027-07-05")).toMatchObject({ toCome: 80, owed: 0 });
  expect(accountToCheck(on("2027-07-10"), "2027-07-10")).toMatchObject({ toCome: 80, owed: 80 });
});

test("June's amount, left in July while that ran, stays in doubt and makes no debt", () => {
  const july = entry(7, 105, [{ date: "2027-07-08", yen: 60 }], { payDay: "2027-08-10" });
  const accounts = accountsOf([entry(6, 60), july], "2027-08-10");
  expect(accountToCheck(accounts, "2027-08-10")).toMatchObject({
    isInDoubt: true,
    toCome: 105,
    owed: 0,
  });
});

test.each([
  ["nothing changes", entry(5, 100, 70), 130, ["settled", 0], ["matched", 0]],
  ["May turns out to be due more", entry(5, 110, 70), 130, ["short", -10], ["matched", 0]],
  ["May turns out to be due less", entry(5, 90, 70), 130, ["settled", 0], ["over", 10]],
  ["May was never short", entry(5, 70, 70), 130, ["matched", 0], ["over", 30]],
  ["May's amount is cleared", entry(5, 100), 130, ["unchecked", 0], ["over", 30]],
  ["May's records move to April", entry(4, 100, 70), 130, ["short", -30], ["over", 30]],
  ["June's amount is lowered", entry(5, 100, 70), 20, ["short", -10], ["unpaid", -100]],
])("after June has repaid May's 30 and %s", (_, may, junePaid, ...expected) => {
  expect(standing(may, entry(6, 100, junePaid, repaying(5, 30)))).toEqual(expected);
});

test("an acceptance holds only for the difference that she accepted", () => {
  const accepted = { accepted: -30 };
  expect(standing(entry(5, 100, 70, accepted))).toEqual([["settled", -30]]);
  expect(standing(entry(5, 500, 70, accepted))).toEqual([["short", -430]]);
  expect(standing(entry(5, 70, 70, accepted))).toEqual([["matched", 0]]);
});

test("advances above net carry along a chain, until pay has covered them", () => {
  const accounts = accountsOf(
    [entry(1, -50, 0), entry(3, 20), entry(4, 100, 70), entry(5, 9)],
    LATER,
  );
  expect(accounts.map((each) => [each.carried, each.expected, each.carriedOn, each.state])).toEqual(
    [
      [0, 0, 50, "matched"],
      [50, 0, 30, "unchecked"],
      [30, 70, 0, "matched"],
      [0, 9, 0, "unchecked"],
    ],
  );
});

test("a period that the shop paid something for carries nothing on", () => {
  expect(standing(entry(1, -50, 10), entry(2, 100, 100))).toEqual([
    ["over", 60],
    ["matched", 0],
  ]);
});

test("an extra amount names each period that it equals, or else all of them together", () => {
  const offers = (extra) => {
    const short = [entry(1, 100, 90), entry(2, 100, 70), entry(3, 100, 90), entry(5, 100, 99)];
    const accounts = accountsOf(
      [...short.slice(0, 3), entry(4, 100, 100 + extra), short[3]],
      LATER,
    );
    return settlementsFor(accounts[3], owingAmong(accounts)).map((periods) =>
      periods.map(({ period }) => Number(period.start.slice(5, 7))),
    );
  };
  expect([10, 30, 50, 20, 1, 0].map(offers)).toEqual([[[3], [1]], [[2]], [[1, 2, 3]], [], [], []]);
});

describe("the period to check", () => {
  const pick = (find, entries, today) => find(accountsOf(entries, today), today)?.period.start;
  const twoMonthsLate = [
    entry(5, 1, null, { payDay: "2027-07-05" }),
    entry(6, 1, null, { payDay: "2027-08-05" }),
  ];

  test.each([
    [[entry(6, 1)], "2027-06-30", undefined],
    [[entry(6, 1)], "2027-07-15", "2027-06-01"],
    [[entry(6, 1)], "2027-07-16", undefined],
    [[entry(5, 1), entry(6, 1, 0)], "2027-07-01", undefined],
    [[entry(6, 1, null, { skipped: true })], "2027-07-01", undefined],
    [twoMonthsLate, "2027-07-04", undefined],
    [twoMonthsLate, "2027-07-05", "2027-05-01"],
    [twoMonthsLate, "2027-12-01", "2027-06-01"],
  ])("case %#", (entries, today, expected) => {
    expect(pick(accountToCheck, entries, today)).toBe(expected);
  });

  test("pay that comes early is likeliest to be the next that is due", () => {
    expect(pick(likeliestPaid, twoMonthsLate, "2027-07-03")).toBe("2027-05-01");
    expect(pick(nextToBePaid, twoMonthsLate, "2027-07-05")).toBe("2027-06-01");
  });
});

describe("in any year of pay", () => {
  function randomYear(random) {
    const yen = (min, max) => random.int(min, max) * 10;
    return Array.from({ length: 12 }, (_, index) => {
      const due = yen(-6, 12);
      const paid = random.pick([
        null,
        0,
        Math.max(0, due),
        yen(0, 15),
        paying(yen(0, 9), yen(0, 9)),
      ]);
      return entry(index + 1, due, paid, {
        repays: [...new Set([random.int(1, 12), random.int(1, 12)])]
          .filter(() => random.chance(0.6))
          .map((month) => ({ periodStart: startOf(month), yen: yen(1, 9) })),
        accepted: random.chance(0.2) ? yen(-3, 3) : null,
        takesCarry: random.chance(0.9),
      });
    });
  }
  const years = Array.from({ length: 400 }, (_, seed) => randomYear(seeded(seed)));

  test("no yen is created or lost", () => {
    for (const entries of years) {
      const accounts = accountsOf(entries, LATER);
      const total = (valueOf) => sumOf(accounts, valueOf);
      const received = sumOf(entries, ({ payments }) => sumOf(payments, ({ yen }) => yen));
      const due = sumOf(entries, (each) => each.due);
      const notEntered = total((each) => (each.paid === null ? each.expected : 0));
      const notTakenBack = accounts.at(-1).carriedOn + total((it) => it.carryWaiting - it.carried);

      expect(total((each) => each.paid + each.repaid)).toBe(received);
      expect(total((each) => each.balance)).toBe(received - (due + notTakenBack - notEntered));
      for (const { paid, repaid, balance, carried, carriedOn } of accounts) {
        expect(Math.min(paid, repaid, carried, carriedOn)).toBeGreaterThanOrEqual(0);
        expect(repaid > 0 && balance > 0).toBe(false);
      }
    }
  });

  test("a one-tap settlement clears exactly its periods, and a second tap changes nothing", () => {
    let settled = 0;
    for (const entries of years) {
      const before = accountsOf(entries, LATER);
      for (const [index, account] of before.entries()) {
        for (const earlier of settlementsFor(account, owingAmong(before))) {
          const parts = earlier.map((each) => partFor(account, each, each.owed));
          const repays = repaysWith(before, account, parts);
          const after = accountsOf(entries.with(index, { ...entries[index], repays }), LATER);

          for (const each of earlier) expect(after[before.indexOf(each)].state).toBe("settled");
          // Giving away all of a period's pay can leave its advances to carry into later ones.
          const reach = after[index].carriedOn > 0 ? index : undefined;
          const [was, is] = [before, after].map((accounts) => totalOwed(accounts.slice(0, reach)));
          expect([is, extraOf(after[index])]).toEqual([was - totalOwed(earlier), 0]);
          expect(repaysWith(after, after[index], parts)).toEqual(repays);
          settled++;
        }
      }
    }
    expect(settled).toBeGreaterThan(50);
  });

  test("a period that stands alone has the plain difference, whatever came before", () => {
    for (const entries of years) {
      const plain = entries.map((each) => ({
        ...each,
        repays: [],
        takesCarry: each.payments.length === 0,
      }));
      for (const { received, due, difference } of accountsOf(plain, LATER)) {
        expect(difference).toBe(received === null ? 0 : received - due);
      }
    }
  });
});
