import shopRules from "../../../../test/cases/shop-rules.json";
import statements from "../../../../test/cases/statements.json";
import { randomTerms } from "../../../../test/periods";
import { seeded } from "../../../../test/random";
import { randomShop } from "../../../../test/ruleSheets";
import { shopInput } from "../../../../test/shops";
import { buildStatement, completeTerms, STANDARD_BACKS } from "../../pay";
import { NEW_SHOP, shopFormSchema } from "../form";
import { inputName } from "../rules/inputs";
import { isInForce, RULE_KINDS, rulesIn } from "../rules/kinds";
import { isOffered, PICK_GROUPS, PICKS } from "../rules/picks";
import { problemsIn, ruleFormOf } from "../rules/ruleForm";
import { PAY_SYSTEMS } from "../schema";

const shops = Array.from({ length: 60 }, (_, seed) => randomShop(seeded(seed)));
const withForms = (shop) => rulesIn(shop).filter(({ kind }) => RULE_KINDS[kind].fields);

/** Only what the form's fields show, over `blank`. A row keeps its id, which the app would make. */
function shownOf(fields, form, blank = {}) {
  const inputs = fields.map((field) => {
    const input = form[inputName(field)];
    const rowOf = (row, index) =>
      shownOf(
        field.fields,
        row,
        field.isForEachBack ? blank.backs[index] : row.id && { id: row.id },
      );
    return [inputName(field), field.type === "list" ? input.map(rowOf) : input];
  });
  return { ...blank, ...Object.fromEntries(inputs) };
}

/** What she would pick from "Add a rule" to enter `rule`, whose figures are `wanted`. */
function pickFor(shop, rule, wanted) {
  const fits = (pick) =>
    PICKS[pick].kind === rule.kind &&
    isOffered(shop, pick) &&
    [undefined, rule.id].includes(PICKS[pick].id) &&
    ruleFormOf(shop, { ...rule, pick }).defaultValues.effect === wanted.effect;
  return Object.values(PICK_GROUPS).flatMap(Object.keys).find(fits);
}

/** Enters `target` from nothing, by the rows, picks and fields that she is shown. */
function entered(target) {
  let shop = NEW_SHOP;
  function enter(rule, edit = (form) => form) {
    const source = ruleFormOf(target, rule);
    const wanted = edit(source.defaultValues);
    const pick = isInForce(shop, rule) ? undefined : pickFor(shop, rule, wanted);
    expect(isInForce(shop, rule) || pick).toBeTruthy();
    const form = ruleFormOf(shop, { ...rule, pick });
    const typed = shownOf(form.fieldsOf(wanted), wanted, form.defaultValues);
    shop = form.apply(form.schema.parse(typed));
  }
  const rate = `baseRate_${target.terms.time.paidBy}`;
  enter({ kind: "rate" }, (form) => ({ ...form, [rate]: form[rate] || "0" }));
  // A rule can only go by a back that is there already, and some rows follow from other rules.
  const rules = withForms(target).filter(({ kind }) => kind !== "rate");
  const follows = ({ kind }) => ["ratioPay", "rounding"].includes(kind);
  for (const rule of rules.filter(({ kind }) => kind === "back"))
    enter(rule, (form) => ({ ...form, tiers: [] }));
  for (const rule of rules.sort((a, b) => follows(a) - follows(b))) enter(rule);
  return shopFormSchema(null).parse({ shop });
}

const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
const inAnyOrder = (shop) => ({
  ...shop,
  terms: { ...shop.terms, adjustments: byId(shop.terms.adjustments) },
});

test("any shop, opened rule by rule and saved untouched, comes back exactly as it was", () => {
  const older = Array.from({ length: 40 }, (_, seed) => {
    const paySystem = PAY_SYSTEMS[seed % 4];
    return shopInput({
      paySystem,
      terms: randomTerms(seeded(seed), paySystem),
    });
  });
  for (const saved of [...shops, ...older]) {
    const shop = withForms(saved).reduce((soFar, rule) => {
      const form = ruleFormOf(soFar, rule);
      return form.apply(form.schema.parse(form.defaultValues));
    }, saved);
    expect(shopFormSchema(saved).parse({ shop })).toEqual(saved);
    expect(JSON.stringify(shop.terms)).toBe(JSON.stringify(saved.terms));
  }
});

test("any shop can be entered from nothing", () => {
  for (const shop of shops) expect(inAnyOrder(entered(shop))).toEqual(inAnyOrder(shop));
});

test.each([...shopRules, ...statements])("$name can be entered", ({ input, expected }) => {
  const { time, backs } = completeTerms(input.terms);
  // The app names the standard backs itself.
  const named = backs.map((back) =>
    STANDARD_BACKS.includes(back.id) ? { ...back, label: "" } : back,
  );
  const target = shopInput({
    terms: { ...input.terms, time, backs: named },
  });
  const { terms } = entered(target);
  expect(terms).toEqual(target.terms);
  expect(buildStatement({ ...input, terms })).toMatchObject(expected);
});

test("removing every rule that can go leaves nothing else that affects pay", () => {
  for (const saved of shops) {
    const removable = (shop) =>
      withForms(shop).find((rule) => ruleFormOf(shop, rule).remove && rule.kind !== "points");
    let shop = saved;
    for (let rule = removable(shop); rule; rule = removable(shop))
      shop = ruleFormOf(shop, rule).remove();
    shop = ruleFormOf(shop, { kind: "points" }).remove();

    const { paidBy, baseRate, roundingMinutes, roundClock } = saved.terms.time;
    const { withholding, salesCounted, ratioPay } = saved.terms;
    const time = { paidBy, baseRate, roundingMinutes, roundClock };
    expect(shop.terms).toEqual(
      shopInput({ terms: { time, withholding, salesCounted, ratioPay } }).terms,
    );
    expect([shop.paySystem, shop.payDays, problemsIn(shop)]).toEqual(["fixed", [], {}]);
  }
});
