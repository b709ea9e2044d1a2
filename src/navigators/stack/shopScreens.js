import AddRule from "../../screens/shop/AddRuleScreen";
import Rule from "../../screens/shop/RuleScreen";
import ShopEditor from "../../screens/shop/ShopEditorScreen";
import Versions from "../../screens/shop/VersionsScreen";

/** First run needs these too. */
export const RULE_SCREENS = { AddRule, Rule };

export default { ShopEditor, Versions, ...RULE_SCREENS };
