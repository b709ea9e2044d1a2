import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Undo2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { tieTargets } from "../../helpers/payslipFormWords";
import Card from "../common/Card";
import Chip from "../common/Chip";
import IconButton from "../common/IconButton";
import Sheet from "../common/Sheet";
import Txt from "../common/Txt";

export function TieSheet({ label, rows, onPick, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("compare.pasting.tieTitle", { label })} onClose={onClose}>
      <View style={layout.wrap}>
        {tieTargets(rows).map(({ key, title }) => (
          <Chip key={key} label={title} onPress={() => onPick(key)} />
        ))}
      </View>
    </Sheet>
  );
}

/** The shop's labels that she has tied to this period's rows. */
export default function Ties({ rows, onUntie }) {
  const { t } = useTranslation();
  const targets = tieTargets(rows);
  const ties = useWatch({ name: "labels" }).flatMap(({ label, key }) =>
    targets.filter((target) => target.key === key).map(({ title }) => ({ label, title })),
  );
  if (ties.length === 0) return null;
  return (
    <Card title={t("compare.pasting.ties")} hint={t("compare.pasting.tiesHint")}>
      {ties.map(({ label, title }) => (
        <View key={label} style={layout.row}>
          <Txt style={layout.fill}>{t("compare.pasting.tied", { label, title })}</Txt>
          <IconButton
            icon={Undo2}
            label={t("compare.pasting.untie", { label })}
            onPress={() => onUntie(label)}
          />
        </View>
      ))}
    </Card>
  );
}
