import { countMeasureOf, measureNamed } from "./measures.js";
import { slotsFor } from "./slots.js";
import { completeTerms, TERM_CHOICES } from "./terms.js";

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
  const measured = (rule, key) => ({ ...rule, measure: measureNamed(key, slotOf) });

  return {
    ...terms,
    time: {
      ...measured(terms.time, terms.time.slideBy),
      waivingSlots: (terms.time.early?.waivedBy ?? []).map(slotOf),
    },
    share: measured(terms.share, terms.share.tierBy),
    backs: terms.backs.map(({ id, tierBy }) =>
      measured(slots.backOf(id), tierBy ?? countMeasureOf(id)),
    ),
    deductions: terms.deductions.map((each) => ({ ...each, key: `deduction:${each.id}` })),
    adjustments: terms.adjustments.map((each) => ({
      ...measured(each, each.by),
      key: `adjustment:${each.id}`,
    })),
    counted: slots.byId,
    slotCount: slots.size(),
    hasOutsideSales: terms.backs.some((back) => back.outsideSales),
  };
}

/** The slide, the share, the backs and the adjustments that have tiers or steps to reach. */
export const tieredRules = ({ time, share, backs, adjustments }) =>
  [time, share, ...backs, ...adjustments].filter((rule) => rule.tiers.length > 0 || rule.step);
