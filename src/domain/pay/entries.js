import { applyRate } from "../money/index.js";
import { rateOn } from "./rate.js";

/** What a fine entry comes to under the shop's `fine`, at the `rate` of its date. */
function fineByFormula(fine, minutes, rate) {
  const { yen, rateBp, perMinutes } = fine;
  const blocks = perMinutes ? Math.ceil(minutes / perMinutes) : 1;
  const each = yen + applyRate(rate, rateBp);
  return { blocks, each, minutes, perMinutes, yen, rate, rateBp };
}

function entryLine({ id, kind, label, date, yen, fineId, minutes }, { rules, facts, rate }) {
  const line = { kind, key: `entry:${id}`, entryId: id, label, date, amount: yen ?? 0 };
  if (kind !== "fine" || !fineId) return line;

  const fine = rules.fines.find((each) => each.id === fineId);
  line.fineId = fineId;
  line.fineLabel = fine?.label ?? null;
  line.formula = null;
  if (fine && (yen ?? null) === null) {
    line.formula = fineByFormula(fine, minutes ?? 0, rateOn(rules.time, facts.lastDay, rate, date));
    line.amount = line.formula.blocks * line.formula.each;
  }
  return line;
}

/** A line for each entry of some kinds. */
export function entryLines(work, kinds) {
  const lines = [];
  const { entries } = work.facts;
  for (let i = 0; i < entries.length; i++) {
    if (kinds.includes(entries[i].kind)) lines.push(entryLine(entries[i], work));
  }
  return lines;
}
