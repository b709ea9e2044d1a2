import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FileSpreadsheet } from "../../assets/icons";
import { formatYen } from "../../helpers/format";
import Card, { Hint } from "../common/Card";
import FigureRow from "../common/FigureRow";
import Hero from "../common/Hero";
import Message from "../common/Message";

export default function YearTotals({ total }) {
  const { t } = useTranslation();
  if (total.periods === 0)
    return (
      <Message icon={FileSpreadsheet} title={t("export.empty")} text={t("export.emptyHint")} />
    );

  const row = (key, details) => (
    <FigureRow
      key={key}
      title={t(`export.columns.${key}`)}
      details={details}
      figure={total[key] === null ? "–" : formatYen(total[key])}
    />
  );
  const missing = total.periodsWithoutWithheld;
  return (
    <>
      <Hero
        icon={FileSpreadsheet}
        label={t("pay.gross")}
        figure={formatYen(total.gross)}
        below={t("units.periods", { count: total.periods })}
      />
      <Card title={t("pay.deductionTotal")}>
        <View>
          {[...total.deductions].map(([name, yen]) => (
            <FigureRow key={name} title={name} figure={formatYen(yen)} />
          ))}
          {row("fines")}
          {row("charges")}
          {row("advances", [t("export.advancesHint")])}
        </View>
      </Card>
      <Card title={t("pay.withheld")}>
        <View>
          {row("actualWithheld", [missing > 0 && t("export.missingWithheld", { count: missing })])}
          {["A", "B", "C"].map((method) => row(method))}
        </View>
        <Hint>{t("tax.disclaimer")}</Hint>
      </Card>
    </>
  );
}
