import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatPeriod, formatYen } from "../../helpers/format";
import Card, { Hint } from "../common/Card";
import Chip from "../common/Chip";
import FigureRow from "../common/FigureRow";

/** Advances above net that come off this period, or go on from it. */
export default function CarryCard({ account, takesCarry, onChange }) {
  const { t } = useTranslation();
  const { due, paid, carryWaiting, carriedFrom, carried, carriedOn } = account;
  const isAbovePay = due < carried && !paid;
  if (carryWaiting === 0 && !isAbovePay) return null;

  return (
    <Card title={t("carry.title")}>
      {carryWaiting > 0 && (
        <View>
          <FigureRow
            title={t("carry.row")}
            figure={formatYen(-carryWaiting)}
            tone={takesCarry ? "text" : "muted"}
            details={[
              t("carry.from", { period: formatPeriod(carriedFrom) }),
              !takesCarry && t("carry.dropped"),
            ]}
          />
          {takesCarry && (
            <FigureRow isTotal title={t("carry.after")} figure={formatYen(due - carried)} />
          )}
        </View>
      )}
      {isAbovePay && (
        <Hint>
          {t(carriedOn > 0 ? "carry.on" : "carry.above", { amount: formatYen(carried - due) })}
        </Hint>
      )}
      {onChange && (
        <Chip
          role="checkbox"
          checked={takesCarry}
          label={t(carryWaiting > 0 ? "carry.takes" : "carry.passes")}
          onPress={() => onChange(!takesCarry)}
        />
      )}
    </Card>
  );
}
