import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FileSpreadsheet } from "../../assets/icons";
import { formatEffect } from "../../helpers/comparisonWords";
import { formatYen } from "../../helpers/format";
import Card, { Hint } from "../common/Card";
import FigureRow from "../common/FigureRow";
import Hero from "../common/Hero";
import Message from "../common/Message";
import Panel from "../common/Panel";
import Txt from "../common/Txt";

function YenRow({ yen, format = formatYen, ...props }) {
  return <FigureRow figure={yen === null ? "–" : format(yen)} {...props} />;
}

function Payer({ payer: { name, address, total } }) {
  const { t } = useTranslation();
  return (
    <Panel label={name}>
      <View>
        <Txt variant="strong" selectable>
          {name}
        </Txt>
        <Hint selectable>{address || t("export.noAddress")}</Hint>
        <YenRow title={t("export.income")} yen={total.income} />
        <YenRow title={t("export.rows.tax")} yen={total.tax} />
        <Hint>{t("export.confirmed", { confirmed: total.confirmed, count: total.periods })}</Hint>
      </View>
    </Panel>
  );
}

/** From income down to the amount received. Each row's sign is its effect, so they add up. */
function Reconciliation({ total }) {
  const { t } = useTranslation();
  const less = (key, title, yen, details) =>
    yen ? <YenRow {...{ title, details }} key={key} yen={-yen} format={formatEffect} /> : null;
  const column = (key, yen, details) => less(key, t(`export.columns.${key}`), yen, details);
  return (
    <Card title={t("export.taken")}>
      <View>
        <YenRow title={t("export.income")} yen={total.income} />
        {[...total.usedDeductions].map(([name, yen]) => less(name, name, yen))}
        {column("fines", total.usedFines)}
        {column("charges", total.usedCharges)}
        {less("extraTaken", t("export.rows.extraTaken"), total.extraTaken)}
        {less("tax", t("export.rows.tax"), total.tax)}
        {column("advances", total.usedAdvances, [t("export.advancesHint")])}
        {column("carried", total.carried)}
        <YenRow isTotal title={t("export.rows.due")} yen={total.due} />
        {column("notEntered", total.notEntered)}
        {column("difference", -total.difference)}
        <YenRow isTotal title={t("export.columns.received")} yen={total.received} />
      </View>
    </Card>
  );
}

export default function YearTotals({ summary: { payers, total } }) {
  const { t } = useTranslation();
  if (total.periods === 0)
    return (
      <Message icon={FileSpreadsheet} title={t("export.empty")} text={t("export.emptyHint")} />
    );

  const row = (key, details) => (
    <YenRow key={key} title={t(`export.columns.${key}`)} details={details} yen={total[key]} />
  );
  const missing = total.periodsWithoutWithheld;
  return (
    <>
      <Hero
        icon={FileSpreadsheet}
        label={t("export.columns.income")}
        figure={formatYen(total.income)}
        below={t("export.confirmed", { confirmed: total.confirmed, count: total.periods })}
      />
      <Card title={t("export.payers")} hint={t("export.payersHint")}>
        {payers.map((payer) => (
          <Payer key={payer.key} payer={payer} />
        ))}
        <Hint>{t("export.confirmedHint")}</Hint>
      </Card>
      <Reconciliation total={total} />
      <Card title={t("export.estimates")}>
        <View>
          {["gross", "statementTax", "A", "B", "C"].map((key) => row(key))}
          {row("actualWithheld", [missing > 0 && t("export.missingWithheld", { count: missing })])}
        </View>
        <Hint>{t("tax.disclaimer")}</Hint>
      </Card>
    </>
  );
}
