export { addDays, datesBetween, daysBetween, isDate } from "./dates.js";
export {
  addMinutes,
  businessDateOf,
  clockOf,
  clockOn,
  clockText,
  dateOf,
  epochMinuteOf,
  firstMomentFrom,
  isMoment,
  localMomentAt,
  localMomentOf,
  minutesBetween,
  momentAt,
  offsetOf,
} from "./moments.js";
export { periodContaining } from "./periods.js";
