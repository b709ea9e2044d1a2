import { seeded } from "../../../test/random";
import { randomShop } from "../../../test/ruleSheets";
import { shopInput } from "../../../test/shops";
import { NEW_SHOP } from "../../domain/shop/form";
import { hasShare } from "../../domain/shop/paySystem";
import { RULE_KINDS, rulesIn } from "../../domain/shop/rules/kinds";
import { PICK_GROUPS, PICKS, ruleOfPick } from "../../domain/shop/rules/picks";
import { ruleFormOf } from "../../domain/shop/rules/ruleForm";
import { applyLanguage, i18n } from "../../locales";
import { ruleSheet } from "../ruleSheet";

const shops = Array.from({ length: 40 }, (_, seed) => randomShop(seeded(seed)));
const sheetOf = (terms) => ruleSheet(shopInput({ terms }));
const rowsOf = (terms) =>
  Object.fromEntries(sheetOf(terms).map(({ title, text }) => [title, text]));

beforeEach(() => applyLanguage("en"));

test("a simple shop stays short", () => {
  expect(rowsOf({})).toEqual({
    "Shop name": "Club Ran",
    "Pay system": "Fixed hourly",
    "Hourly rate": "¥3,000 an hour",
    "Rounding of hours": "Each shift is rounded down to 15 min",
    Withholding: "10.21% of gross (method A)",
    "Pay period": "Monthly\nCloses on the last day",
    "Cutoff time": "Before 05:00 counts as the night before",
  });
});

test("a guarantee says what it overrides, and in which unit", () => {
  const time = { baseRate: 3500, guaranteedRate: 5000 };
  expect(rowsOf({ time })["Guaranteed rate"]).toBe(
    "¥5,000 an hour, paid instead of ¥3,500\nNo last day",
  );
  expect(rowsOf({ time: { ...time, paidBy: "day" } })["Guaranteed daily rate"]).toMatch(
    "¥5,000 a day",
  );
});

test("daily pay is never called 固定時給", () => {
  applyLanguage("ja");
  expect(rowsOf({ time: { paidBy: "day" } })).toMatchObject({
    給料システム: "固定日給",
    日給: "日給¥3,000",
  });
});

/** The terms with one figure changed, for each figure and switch that they hold. */
function* nudged(value) {
  if (typeof value === "number") yield value + 1;
  else if (typeof value === "boolean") yield !value;
  else if (value && typeof value === "object") {
    for (const key of Object.keys(value)) {
      for (const other of nudged(value[key]))
        yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: other });
    }
  }
}

const cutTakesYen = ({ adjustments }) =>
  adjustments.some(({ effect, tiers }) => effect === "cut" && tiers.some(({ yen }) => yen > 0));

test("changing any figure or switch that affects pay changes the sheet", () => {
  const full = shops.filter(({ terms }) => terms.time.paidBy === "hour" && hasShare(terms));
  expect(full.length).toBeGreaterThan(4);
  for (const shop of full.slice(0, 5)) {
    const sheet = JSON.stringify(ruleSheet(shop));
    const hidden = [...nudged(shop.terms)].filter(
      (terms) => !cutTakesYen(terms) && JSON.stringify(ruleSheet({ ...shop, terms })) === sheet,
    );
    expect(hidden).toEqual([]);
  }
});

const keysOf = ({ label, hint, heading, words, options, fields = [] }) => [
  label,
  hint,
  heading && `rules.headings.${heading}`,
  ...(words ? options.map((option) => `${words}.${option}`) : []),
  ...fields.flatMap(keysOf),
];

test.each(["en", "ja"])("every row, pick and field has its words in %s", (language) => {
  applyLanguage(language);
  const keys = new Set(
    Object.values(PICK_GROUPS)
      .flatMap(Object.keys)
      .map((pick) => `rules.picks.${pick}`),
  );
  const forms = Object.keys(PICKS).map((pick) =>
    ruleFormOf(NEW_SHOP, ruleOfPick(NEW_SHOP, pick, "new")),
  );
  for (const shop of shops) {
    for (const { title, text } of ruleSheet(shop))
      expect(`${title}|${text}`).not.toMatch(
        /^\||\|$|undefined|null|NaN|{{|\b(rules|shop)\.|measure|adjustment/i,
      );
    const rules = rulesIn(shop).filter(({ kind }) => RULE_KINDS[kind].fields);
    forms.push(...rules.map((rule) => ruleFormOf(shop, rule)));
  }
  for (const form of forms)
    form
      .fieldsOf(form.defaultValues)
      .flatMap(keysOf)
      .forEach((key) => keys.add(key));
  expect([...keys].filter((key) => key && !i18n.exists(key, { fallbackLng: false }))).toEqual([]);
});
