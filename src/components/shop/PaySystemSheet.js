import { useTranslation } from "react-i18next";
import { Check } from "../../assets/icons";
import { paySystemOf } from "../../domain/shop/paySystem";
import { SYSTEM_PICKS } from "../../domain/shop/rules/picks";
import { systemName } from "../../helpers/ruleWords/pay";
import { MenuItem } from "../common/Menu";
import Sheet from "../common/Sheet";
import { RULE_ICONS } from "./ruleIcons";

export default function PaySystemSheet({ terms, onPick, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("rules.titles.paySystem")} onClose={onClose}>
      {Object.entries(SYSTEM_PICKS).map(([pick, { system, kind }]) => (
        <MenuItem
          key={pick}
          icon={system === paySystemOf(terms) ? Check : RULE_ICONS[kind]}
          label={systemName(system, terms)}
          hint={t(`rules.systemHints.${system}`)}
          onPress={() => onPick(pick)}
        />
      ))}
    </Sheet>
  );
}
