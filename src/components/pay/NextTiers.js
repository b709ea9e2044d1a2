import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import { formatMeasure, formatPercent, formatYen } from "../../helpers/format";
import { backName } from "../../helpers/recordWords";
import Card, { Hint } from "../common/Card";
import Txt from "../common/Txt";

const TARGETS = {
  slide: ({ rate }) => ({ rate: formatYen(rate) }),
  share: ({ rateBp }) => ({ rate: formatPercent(rateBp) }),
  back: (tier) => ({ rate: formatYen(tier.yen), name: backName(tier) }),
};

export default memo(function NextTiers({ tiers }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (tiers.length === 0) return null;

  return (
    <Card title={t("tiers.title")}>
      {tiers.map((tier) => (
        <View key={tier.backId ?? tier.kind} style={layout.tight}>
          <Txt variant="strong">
            {t(`tiers.${tier.kind}`, {
              gap: formatMeasure(tier.kind === "back" ? "count" : tier.by, tier.gap),
              ...TARGETS[tier.kind](tier),
            })}
          </Txt>
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${tier.progress * 100}%` }]} />
          </View>
          <Hint>
            {tier.adds === null
              ? t("tiers.nextPeriod")
              : t("tiers.adds", { amount: formatYen(tier.adds) })}
          </Hint>
        </View>
      ))}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.tint },
  progress: { height: 8, borderRadius: 4, backgroundColor: colors.heroFrom },
}));
