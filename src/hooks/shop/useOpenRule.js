import { useNavigation, useRoute } from "@react-navigation/native";
import { ruleOfPick } from "../../domain/shop/rules/picks";
import { t } from "../../locales";
import { newId } from "../../services/random";

/** Opens the forms of `shop`'s rules, from its page or from "Add a rule", which then closes. */
export default function useOpenRule(shop) {
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const page = { shop, shopId: params?.shopId, pageKey: params?.pageKey ?? key };
  const open = params?.pageKey ? navigation.replace : navigation.navigate;

  return {
    rule: ({ kind, id }) => open("Rule", { ...page, rule: { kind, id } }),
    list: () => open("AddRule", page),
    pick(pick, backId) {
      const label = t([`rules.pickNames.${pick}`, `rules.picks.${pick}`]);
      open("Rule", { ...page, rule: { ...ruleOfPick(shop, pick, backId ?? newId()), label } });
    },
  };
}
