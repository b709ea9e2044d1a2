import { compareText } from "../lists.js";
import { backPayFor, backYenAt, sharePayFor } from "./price.js";
import { timePayFor } from "./timesheet.js";

/**
 * Each date's part of gross. A line is priced on its running total at the period's final rates,
 * and a day takes the increase, so the days add up to the line with no yen lost to rounding.
 */
export function daysOf(rules, facts, earnings) {
  const { nights } = facts;
  const days = new Map();
  const credit = (date, yen) => days.set(date, (days.get(date) ?? 0) + yen);

  for (const line of earnings.outdone === "time" ? [] : facts.sheet.at(earnings.rate).lines) {
    let quantity = 0;
    let paid = 0;
    for (const part of line.parts) {
      quantity += part.quantity;
      const soFar = timePayFor(line, quantity);
      credit(part.night.date, soFar - paid);
      paid = soFar;
    }
  }

  const shareRateBp = earnings.outdone === "share" ? 0 : earnings.shareRateBp;
  const backs = rules.backs.map((back) => ({
    slot: back.slot,
    rateBp: back.rateBp,
    yen: backYenAt(back, facts.tally.counts[back.slot]),
    count: 0,
    amount: 0,
  }));
  let sales = 0;
  let paid = 0;
  for (const { date, tally } of nights) {
    sales += tally.sales;
    let soFar = sharePayFor(sales, rules.share.threshold, shareRateBp);
    for (let i = 0; i < backs.length; i++) {
      const back = backs[i];
      back.count += tally.counts[back.slot];
      back.amount += tally.amounts[back.slot];
      soFar += backPayFor(back.count, back.yen, back.amount, back.rateBp);
    }
    credit(date, soFar - paid);
    paid = soFar;
  }

  for (const entry of facts.entries) if (entry.kind === "bonus") credit(entry.date, entry.yen);

  return [...days.keys()].sort(compareText).map((date) => ({ date, gross: days.get(date) }));
}

export const grossOn = ({ days }, date) => days.find((day) => day.date === date)?.gross ?? 0;
