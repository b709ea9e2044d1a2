export { parseYen } from "./parseYen.js";
export { applyRate, scaleDown } from "./rates.js";
