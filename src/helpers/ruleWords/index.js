import * as calendar from "./calendar";
import * as items from "./items";
import * as pay from "./pay";

/** For each kind of rule, `(shop, id) => [title, ...lines]`. A line that is false is left out. */
export const RULE_WORDS = { ...calendar, ...pay, ...items };
