export { readPayslip } from "./read.js";
