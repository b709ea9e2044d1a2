import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Printer } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatYen } from "../../helpers/format";
import Button from "../common/Button";
import Card, { Hint } from "../common/Card";
import Chip from "../common/Chip";
import FigureRow from "../common/FigureRow";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";
import TextField from "../common/TextField";
import Txt from "../common/Txt";
import PeriodPager from "../pay/PeriodPager";
import OwnLabels from "./OwnLabels";

function End({ label, ...pager }) {
  return (
    <View role="group" aria-label={label}>
      <Txt variant="label">{label}</Txt>
      <PeriodPager {...pager} />
    </View>
  );
}

export default function DocumentForm({ outline, document }) {
  const { t } = useTranslation();
  const { first, last, count, totals, owedPeriods, labels } = outline;
  const year = last.end.slice(0, 4);

  const footer = (
    <>
      {document.problem && <Notice tone="danger" text={document.problem} />}
      <Button
        icon={Printer}
        label={t(document.isPrinting ? "document.making" : "document.make")}
        disabled={document.isPrinting}
        onPress={document.print}
      />
    </>
  );
  return (
    <Body footer={footer}>
      <Hint>{t("document.holds")}</Hint>
      <Card title={t("document.periods")}>
        <End label={t("document.from")} period={first} onChange={document.setFrom} />
        <End label={t("document.to")} period={last} onChange={document.setTo} />
        <View style={layout.wrap}>
          <Chip
            label={t("document.wholeYear", { year })}
            onPress={() => document.setDates({ from: `${year}-01-01`, to: outline.yearEnd })}
          />
          {owedPeriods.length > 0 && (
            <Chip
              label={t("document.allOwed")}
              onPress={() =>
                document.setDates({ from: owedPeriods[0].start, to: owedPeriods.at(-1).start })
              }
            />
          )}
        </View>
        <View>
          <FigureRow title={t("document.withRecords")} figure={t("units.periods", { count })} />
          <FigureRow title={t("document.columns.expected")} figure={formatYen(totals.expected)} />
          <FigureRow title={t("document.owed")} figure={formatYen(totals.owed)} />
        </View>
      </Card>
      <Card>
        <TextField
          isPrivate
          label={t("document.yourName")}
          hint={t("document.nameHint")}
          {...document.name}
        />
      </Card>
      <OwnLabels labels={labels} {...document.labels} />
    </Body>
  );
}
