import { CommonActions, useNavigation } from "@react-navigation/native";
import { ruleFormOf } from "../../domain/shop/rules/ruleForm";
import { t } from "../../locales";
import useEditor from "../common/useEditor";

/** The form of one rule. It saves nothing: the page at `pageKey` takes the shop as edited. */
export default function useRuleEditor({ shop, rule, pageKey }) {
  const navigation = useNavigation();
  const ruleForm = ruleFormOf(shop, rule);
  const handBack = (edited) =>
    navigation.dispatch({ ...CommonActions.setParams({ edited }), source: pageKey });

  const editor = useEditor({
    schema: ruleForm.schema,
    defaultValues: ruleForm.defaultValues,
    save: (figures) => handBack(ruleForm.apply(figures)),
    remove: ruleForm.remove && (() => handBack(ruleForm.remove())),
    removeQuestion: { title: t("rules.removeTitle") },
  });
  return { editor, ruleForm };
}
