export { comparePayslip, verdictOf } from "./compare.js";
export { grossOn } from "./days.js";
export { explainDifference } from "./explain.js";
export { workedMinutesOf } from "./facts.js";
export { nextTiers } from "./nextTiers.js";
export { completeTerms, STANDARD_BACKS, ROUNDING_UNITS } from "./terms.js";
export { buildStatement } from "./statement.js";
export { paidMinutesOf } from "./timesheet.js";
export { USUAL_WITHHOLDING, withholdingNameOf } from "./withholding.js";
