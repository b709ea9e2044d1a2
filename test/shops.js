import { completeTerms, STANDARD_BACKS } from "../src/domain/pay/index.js";

/** A shop as its form would give it: 3,000 an hour, closing at month end, unless told otherwise. */
export function shopInput({ terms = {}, ...shop } = {}) {
  const own = terms.backs ?? [];
  const backs = [
    ...STANDARD_BACKS.map((id) => own.find((back) => back.id === id) ?? { id }),
    ...own.filter((back) => !STANDARD_BACKS.includes(back.id)),
  ];
  return {
    name: "Club Ran",
    address: "",
    cutoffMinutes: 300,
    paySystem: "fixed",
    cycle: { type: "monthly", anchor: 31 },
    payDays: [],
    ...shop,
    terms: completeTerms({ ...terms, backs, time: { baseRate: 3000, ...terms.time } }),
  };
}
