import Screen from "../../components/common/Screen";
import RuleForm from "../../components/shop/RuleForm";
import { formTitleOf } from "../../helpers/ruleSheet";

export default function RuleScreen({ route: { params } }) {
  const { shop, rule, pageKey } = params;
  return (
    <Screen title={formTitleOf(shop, rule)}>
      <RuleForm shop={shop} rule={rule} pageKey={pageKey} />
    </Screen>
  );
}
