import { groupBy } from "../lists.js";
import { countMeasureOf, measureNamed } from "./measures.js";
import { slotsFor } from "./slots.js";
import { completeTerms, STANDARD_BACKS, TERM_CHOICES } from "./terms.js";

export function checkChoice(name, value, choices = TERM_CHOICES[name]) {
  if (!choices.includes(value)) throw new Error(`Unknown ${name}: ${value}`);
}

function checkChoices(terms) {
  checkChoice("paidBy", terms.time.paidBy);
  checkChoice("slideFrom", terms.time.slideFrom);
  checkChoice("combine", terms.share.combine);
  checkChoice("salesCounted", terms.salesCounted);
  checkChoice("ratioPay", terms.ratioPay);
  checkChoice("method", terms.withholding.method);
  for (const { kind } of terms.deductions) checkChoice("deductionKind", kind);
  for (const { effect, of } of terms.adjustments) {
    checkChoice("effect", effect);
    checkChoice("of", of);
  }
}

/** Terms made ready to price: complete, checked, and with their measures and slots looked up. */
export function rulesOf(given) {
  const terms = completeTerms(given);
  checkChoices(terms);
  const slots = slotsFor(terms.backs);
  const slotOf = (backId) => slots.backOf(backId).slot;
  const { time, share, backs, adjustments } = terms;

  // The complete terms are a copy, so they are added to in place.
  time.measure = measureNamed(time.slideBy, slotOf);
  time.waivingSlots = (time.early?.waivedBy ?? []).map(slotOf);
  share.measure = measureNamed(share.tierBy, slotOf);
  for (const back of backs) {
    slots.backOf(back.id).measure = measureNamed(back.tierBy ?? countMeasureOf(back.id), slotOf);
  }
  for (const adjustment of adjustments) {
    adjustment.measure = measureNamed(adjustment.by, slotOf);
    adjustment.key = `adjustment:${adjustment.id}`;
  }

  return Object.assign(terms, {
    deductions: terms.deductions.map((each) => ({ ...each, key: `deduction:${each.id}` })),
    adjustmentsBy: groupBy(adjustments, (adjustment) => adjustment.effect),
    counted: slots.byId,
    standard: Object.fromEntries(STANDARD_BACKS.map((id) => [id, slots.backOf(id)])),
    slotCount: slots.size(),
    hasOutsideSales: backs.some((back) => back.outsideSales),
  });
}

/** The slide, the share, the backs and the adjustments that have tiers or steps to reach. */
export const tieredRules = ({ time, share, backs, adjustments }) =>
  [time, share, ...backs, ...adjustments].filter((rule) => rule.tiers.length > 0 || rule.step);
