import { z } from "zod";
import { check, stored } from "../../input/stored.js";
import { completeTerms } from "../../pay/index.js";
import { paySystemOf } from "../paySystem.js";
import { termsSchema } from "../termsSchema.js";
import { sameValue } from "../versions.js";
import { withTime } from "./edits.js";
import { refuse } from "./fields.js";
import { formOf, issuesFrom, readForm } from "./inputs.js";
import { isInForce, RULE_KINDS, rulesIn } from "./kinds.js";
import { PICKS } from "./picks.js";

const TERMS = termsSchema(stored);

/** `after` in the stored shape, and under the pay system that it now comes to. */
function settled(before, after) {
  // A new shop's rate may be still to come.
  const { baseRate } = after.terms.time;
  const terms = check(TERMS, completeTerms(after.terms));
  const system = paySystemOf(terms);
  const paySystem = system === paySystemOf(before.terms) ? before.paySystem : system;
  return withTime({ ...after, paySystem, terms }, { baseRate });
}

/**
 * The form of the rule `{ kind, id }` of a shop. For a rule being added, `pick` is what she chose
 * and `label` its name. `apply` and `remove` give the shop as it would then be.
 */
export function ruleFormOf(saved, { kind, id, pick, label, spareId }) {
  const definition = RULE_KINDS[kind];
  const { start, isNamed, system, replaces = [] } = PICKS[pick] ?? {};
  const replaced = replaces.filter((other) => isInForce(saved, { kind: other }));
  const shop = replaced.reduce((left, other) => RULE_KINDS[other].remove(left), saved);

  const before = definition.read(shop, id);
  const first = { ...before, ...start?.(before, shop, spareId), ...(isNamed && { label }) };
  const fieldsOf = (form) => definition.fields(form, shop, system ?? pick).filter(Boolean);
  const defaultValues = formOf(fieldsOf(first), first);

  function read(form) {
    const fields = fieldsOf(form);
    const { figures, issues } = readForm(fields, form, shop);
    if (issues.length > 0) return { issues };
    const refusal = definition.hasNamesake?.(shop, figures)
      ? refuse("label", "sameRuleName")
      : definition.check?.(figures, shop);
    return { figures, issues: issuesFrom(refusal, fields) };
  }

  const schema = z.any().transform((form, context) => {
    const { figures, issues } = read(form);
    // What an earlier release saved can be looked at and left as it is.
    if (!pick && sameValue(figures, before)) return figures;
    for (const issue of issues) context.addIssue({ code: "custom", ...issue });
    return figures;
  });

  const canGo = definition.remove && !pick;
  return {
    shop,
    replaced,
    defaultValues,
    fieldsOf,
    schema,
    problem: () => read(defaultValues).issues[0]?.message,
    apply: (figures) => settled(saved, definition.write(shop, figures)),
    remove: canGo ? () => settled(saved, definition.remove(shop, id)) : null,
  };
}

/**
 * `{ [rule's key]: error code }` for each rule that can't be meant as the shop now stands, such as
 * a slide by points with no points. A new shop's blank name and rate have fields of their own.
 */
export const problemsIn = (shop) =>
  Object.fromEntries(
    rulesIn(shop)
      .filter(({ kind }) => RULE_KINDS[kind].fields)
      .map((rule) => [rule.key, ruleFormOf(shop, rule).problem()])
      .filter(([, code]) => code && code !== "required"),
  );
