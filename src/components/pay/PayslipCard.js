import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListChecks, Share2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { verdictOf } from "../../domain/pay";
import useActualPaid from "../../hooks/pay/useActualPaid";
import useAdoptCause from "../../hooks/pay/useAdoptCause";
import Button from "../common/Button";
import Card, { Hint } from "../common/Card";
import TextField from "../common/TextField";
import Causes from "./Causes";
import Verdict from "./Verdict";

export default function PayslipCard({
  view: { shop, period, input, statement, payslip },
  readOnly,
  go,
}) {
  const { t } = useTranslation();
  const paid = useActualPaid(shop.id, period.start, payslip.actualPaid);
  const adopt = useAdoptCause(shop.id, period.start);
  const verdict = verdictOf(statement.due, paid.value);

  return (
    <Card>
      <TextField
        kind="yen"
        label={t("pay.actualPaid")}
        hint={paid.text === "" && t("pay.actualPaidHint")}
        error={paid.error}
        readOnly={readOnly}
        value={paid.text}
        onChange={paid.change}
      />
      <Verdict verdict={verdict} />
      {verdict.difference !== 0 && paid.isSettled && (
        <Causes
          input={input}
          actualPaid={paid.value}
          difference={verdict.difference}
          onAdopt={readOnly ? null : adopt}
          onAddEntry={readOnly ? null : go.addEntry}
        />
      )}
      {verdict.difference !== 0 && <Hint>{t("pay.askTheShop")}</Hint>}
      <View style={layout.wrap}>
        <Button
          kind="quiet"
          icon={ListChecks}
          label={t("compare.open")}
          onPress={go.compare}
          style={layout.grow}
        />
        <Button
          kind="quiet"
          icon={Share2}
          label={t("report.open")}
          onPress={go.report}
          style={layout.grow}
        />
      </View>
    </Card>
  );
}
