import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Undo2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatDate, formatPeriod, formatYen, withSign } from "../../helpers/format";
import FigureRow from "../common/FigureRow";
import IconButton from "../common/IconButton";

/** Two or more payments, in place of the one field. */
export function PaymentRows({ payments, received, onOpen }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("payments.title")}>
      {payments.map(({ date, yen }, index) => (
        <FigureRow
          key={index}
          title={date ? formatDate(date, "fullDay") : t("payments.noDate")}
          figure={formatYen(yen)}
          onPress={onOpen && (() => onOpen(index))}
        />
      ))}
      <FigureRow isTotal title={t("pay.actualPaid")} figure={formatYen(received)} />
    </View>
  );
}

/** What went from this period's pay to earlier ones, and what came to it from later ones. */
export function RepaymentRows({ account: { repays, repaidBy }, onTakeBack, onShow }) {
  const { t } = useTranslation();
  if (repays.length + repaidBy.length === 0) return null;
  const valuesOf = (part) => ({ period: formatPeriod(part.period), amount: formatYen(part.yen) });
  return (
    <View>
      {repays.map((part) => (
        <View key={part.period.start} style={layout.row}>
          <FigureRow
            title={t("owed.repays")}
            details={[formatPeriod(part.period)]}
            figure={formatYen(-part.yen)}
            style={layout.fill}
          />
          {onTakeBack && (
            <IconButton
              icon={Undo2}
              size={20}
              tone="accent"
              label={t("owed.undo", valuesOf(part))}
              onPress={() => onTakeBack(part)}
            />
          )}
        </View>
      ))}
      {repaidBy.map((part) => (
        <FigureRow
          key={part.period.start}
          title={t("owed.repaidBy")}
          details={[
            t("owed.withPayFor", valuesOf(part)),
            part.date && formatDate(part.date, "fullDay"),
          ]}
          figure={withSign(part.yen, formatYen)}
          onPress={() => onShow(part.period.start)}
        />
      ))}
    </View>
  );
}
