import { compareText } from "../lists.js";
import { DEDUCTIONS } from "./deductions.js";
import { EARNINGS } from "./earnings.js";
import { linesOf, linesOfRule } from "./price.js";
import { sharesByDate } from "./records.js";
import { tallyVisits } from "./tally.js";

/** A share depends on what came before it, so visits go by time and a night's totals come last. */
export const visitsInOrder = ({ visits }) =>
  [...visits].sort(
    (a, b) =>
      Boolean(a.isTotals) - Boolean(b.isTotals) ||
      compareText(a.at ?? "", b.at ?? "") ||
      compareText(a.id, b.id),
  );

const SALES = -1;

/** The records behind the sales or a price's slot, from `{ type, id, shift, tally }`s. */
function recordsIn(sources, slot) {
  const records = [];
  for (let i = 0; i < sources.length; i++) {
    const { tally } = sources[i];
    const count = slot === SALES ? 0 : tally.counts[slot];
    const base = slot === SALES ? tally.sales : tally.amounts[slot];
    if (count === 0 && base === 0) continue;
    const { type, id, shift } = sources[i];
    records.push({
      type,
      id,
      shiftId: shift.id,
      date: shift.date,
      count,
      base,
      price: 0,
      amount: 0,
    });
  }
  return records;
}

/** Adds one table's lines to a report, each with its records. Those may draw on the lines above. */
function addLines(report, table, work) {
  for (const [name, rule] of Object.entries(table)) {
    for (const line of linesOfRule(work, name)) {
      line.records = rule.records(line, report);
      if ("wouldPay" in line) for (const record of line.records) record.amount = 0;
      report.lines.push(line);
    }
  }
}

function earningsFrom(work, sources) {
  const { facts, rate } = work;
  const trail = {
    sales: () => recordsIn(sources, SALES),
    slot: (slot) => recordsIn(sources, slot),
  };
  const report = { facts, rate, trail, lines: [], payByDate: null, days: null };
  addLines(report, EARNINGS, work);
  const gross = sharesByDate(report.lines);
  const dates = [...new Set([...facts.shifts.map((shift) => shift.date), ...Object.keys(gross)])];
  report.days = dates.sort(compareText).map((date) => ({ date, gross: gross[date] ?? 0 }));
  return report;
}

// Running totals meet at the end of each shift, so whole shifts give the same days as their visits.
export const daysOf = (work) =>
  earningsFrom(
    work,
    work.facts.shifts.map((shift) => ({ type: "shift", id: shift.id, shift, tally: shift.tally })),
  ).days;

function recordsOfLines(work) {
  const visits = work.facts.shifts.flatMap((shift) =>
    visitsInOrder(shift).map((visit) => ({
      type: visit.isTotals ? "totals" : "visit",
      id: visit.id,
      shift,
      tally: tallyVisits(work.rules, [visit], shift),
    })),
  );
  const report = earningsFrom(work, visits);
  addLines(report, DEDUCTIONS, work);
  return report.lines.map((line) => line.records);
}

/**
 * The statement's lines. Their `records` are worked out when one is first read: a busy month has
 * over a thousand, and most statements are built only for their totals.
 */
export function linesWithRecords(work) {
  let records = null;
  return linesOf(work).map((line, index) =>
    Object.defineProperty(line, "records", {
      enumerable: true,
      get: () => (records ??= recordsOfLines(work))[index],
    }),
  );
}
