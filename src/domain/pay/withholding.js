import { applyRate } from "../money/index.js";

const STATUTORY_RATE_BP = 1021;
const ALLOWANCE_PER_DAY = 5000;

/** The ways shops usually withhold, by the names that the screens give them. */
export const USUAL_WITHHOLDING = {
  flat10: { method: "A", rateBp: 1000 },
  A: { method: "A", rateBp: STATUTORY_RATE_BP },
  B: { method: "B", rateBp: STATUTORY_RATE_BP },
  C: { method: "C", rateBp: STATUTORY_RATE_BP },
  none: { method: "A", rateBp: 0 },
};

/** What else a shop has been seen to withhold. Only tried as the cause of a difference. */
export const RARER_WITHHOLDING = {
  flat5: { method: "A", rateBp: 500 },
  flat15: { method: "A", rateBp: 1500 },
  flat20: { method: "A", rateBp: 2000 },
  B10: { method: "B", rateBp: 1000 },
  C10: { method: "C", rateBp: 1000 },
};

export const withholdingNameOf = ({ method, rateBp }) =>
  Object.keys(USUAL_WITHHOLDING).find(
    (name) =>
      USUAL_WITHHOLDING[name].method === method && USUAL_WITHHOLDING[name].rateBp === rateBp,
  ) ?? "other";

export function allowanceOf(method, facts) {
  if (method === "A") return 0;
  return ALLOWANCE_PER_DAY * (method === "B" ? facts.sheet.daysWorked : facts.calendarDays);
}

export const withheldFrom = (gross, facts, { method, rateBp }) =>
  applyRate(Math.max(0, gross - allowanceOf(method, facts)), rateBp);
