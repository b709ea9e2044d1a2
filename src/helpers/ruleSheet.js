import { rulesIn } from "../domain/shop/rules/kinds";
import { PICKS } from "../domain/shop/rules/picks";
import { t } from "../locales";
import { RULE_WORDS } from "./ruleWords";
import { systemName } from "./ruleWords/pay";

/** A rule's `title`, and its `text` in plain words: a line for each thing that it says. */
export function ruleWordsOf(shop, rule) {
  const [title, ...lines] = RULE_WORDS[rule.kind](shop, rule.id);
  return { title, text: lines.flat().filter(Boolean).join("\n") };
}

/** A version of a shop's terms as its rule sheet: `{ key, group, title, text }` for each rule. */
export const ruleSheet = (version) =>
  rulesIn(version).map((rule) => ({ ...rule, ...ruleWordsOf(version, rule) }));

/** The title of a rule's form. One that she is adding goes by what she picked. */
export function formTitleOf(shop, rule) {
  const { system, backs } = PICKS[rule.pick] ?? {};
  if (system) return systemName(system, shop.terms);
  return rule.pick && !backs ? t(`rules.picks.${rule.pick}`) : ruleWordsOf(shop, rule).title;
}
