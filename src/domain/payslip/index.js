export { comparePayslip, findingsOf } from "./compare.js";
export { readPayslip } from "./read.js";
export { figuresOf } from "./rows.js";
