import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Plus } from "../../assets/icons";
import { problemsIn } from "../../domain/shop/rules/ruleForm";
import useOpenRule from "../../hooks/shop/useOpenRule";
import Button from "../common/Button";
import PaySystemSheet from "./PaySystemSheet";
import RuleRows from "./RuleRows";

export default function EditableRules({ shop }) {
  const { t } = useTranslation();
  const open = useOpenRule(shop);
  const [isPickingSystem, setPickingSystem] = useState(false);

  function pickSystem(pick) {
    setPickingSystem(false);
    open.pick(pick);
  }

  return (
    <>
      <Button kind="outlined" icon={Plus} label={t("rules.add")} onPress={open.list} />
      <RuleRows
        shop={shop}
        problems={problemsIn(shop)}
        onOpen={(rule) => (rule.kind === "paySystem" ? setPickingSystem(true) : open.rule(rule))}
      />
      {isPickingSystem && (
        <PaySystemSheet
          terms={shop.terms}
          onPick={pickSystem}
          onClose={() => setPickingSystem(false)}
        />
      )}
    </>
  );
}
