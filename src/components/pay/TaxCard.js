import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import { withholdingNameOf } from "../../domain/pay";
import { formatYen } from "../../helpers/format";
import Card, { Hint } from "../common/Card";
import Notice from "../common/Notice";
import Txt from "../common/Txt";

export default function TaxCard({ statement, withholding, aboveStatutory }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = withholdingNameOf(withholding);
  const days = { B: statement.daysWorked, C: statement.calendarDays };

  return (
    <Card title={t("tax.estimates")}>
      <View style={layout.tight}>
        {Object.entries(statement.estimates).map(([method, yen]) => (
          <View
            key={method}
            role="group"
            aria-label={t(`tax.names.${method}`)}
            style={[styles.method, method === chosen && styles.chosen]}
          >
            <Txt variant="label">{t(`tax.names.${method}`)}</Txt>
            <Txt variant="strong" style={styles.figure}>
              {formatYen(yen)}
            </Txt>
            <View style={styles.basis}>
              {method === chosen && (
                <Txt variant="tab" tone="accent">
                  {t("tax.yourShop")}
                </Txt>
              )}
              <Txt variant="caption" tone={method === chosen ? "text" : "muted"}>
                {t(`tax.bases.${method}`)}
              </Txt>
            </View>
          </View>
        ))}
      </View>
      <View style={layout.tight}>
        {Object.keys(statement.estimates).map((method) => (
          <Hint key={method}>{t(`tax.workings.${method}`, { count: days[method] })}</Hint>
        ))}
      </View>
      {aboveStatutory > 0 && (
        <Notice text={t("tax.aboveStatutory", { amount: formatYen(aboveStatutory) })} />
      )}
      <Hint>{t("tax.disclaimer")}</Hint>
      <Hint>{t("tax.refund")}</Hint>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { marginLeft: "auto" },
  basis: { width: "100%" },
  method: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
