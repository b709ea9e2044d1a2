import { formatNumber } from "./format";
import { t } from "../locales";

const say = (code, limit) =>
  t([`errors.${code}`, "errors.invalid"], { limit: formatNumber(limit) });

/** A form error, whose message is a code with any limit after a colon. */
export const fieldErrorText = (error) => error && say(...error.message.split(":"));

export const refusalText = (refusal) => say(refusal.code, refusal.details.limit);
