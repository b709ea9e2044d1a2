import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { joinList } from "../../helpers/format";
import { ruleWordsOf } from "../../helpers/ruleSheet";
import useRuleEditor from "../../hooks/shop/useRuleEditor";
import Card from "../common/Card";
import EditorBody from "../common/EditorBody";
import Notice from "../common/Notice";
import RuleFields from "./RuleFields";

function Fields({ ruleForm }) {
  return <RuleFields fields={ruleForm.fieldsOf(useWatch())} shop={ruleForm.shop} />;
}

export default function RuleForm({ shop, rule, pageKey }) {
  const { t } = useTranslation();
  const { editor, ruleForm } = useRuleEditor({ shop, rule, pageKey });
  const replaced = joinList(ruleForm.replaced.map((kind) => ruleWordsOf(shop, { kind }).title));
  return (
    <EditorBody editor={editor} saveLabel={t("common.done")} removeLabel={t("rules.remove")}>
      {replaced !== "" && <Notice text={t("rules.replaces", { rules: replaced })} />}
      <Card>
        <Fields ruleForm={ruleForm} />
      </Card>
    </EditorBody>
  );
}
