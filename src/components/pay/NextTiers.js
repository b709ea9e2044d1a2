import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import { nextTiers, ratioOutlook } from "../../domain/pay";
import { nextTierWords, ratioWords } from "../../helpers/nextTierWords";
import Card, { Hint } from "../common/Card";
import Txt from "../common/Txt";

function Goal({ target, gain, progress }) {
  const styles = useStyles();
  return (
    <View style={layout.tight}>
      <Txt variant="strong">{target}</Txt>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      </View>
      {gain ? <Hint>{gain}</Hint> : null}
    </View>
  );
}

function RatioCard({ ratio, isOver }) {
  const { title, figure, working, target, gain } = ratioWords(ratio);
  return (
    <Card title={title}>
      <View>
        <Txt variant="title" tone="accent">
          {figure}
        </Txt>
        <Hint>{working}</Hint>
      </View>
      {target && !isOver && <Goal target={target} gain={gain} progress={ratio.next.progress} />}
    </Card>
  );
}

/** Her 給率 where the shop pays by it, and the next tiers unless the period `isOver`. */
export default function NextTiers({ input, isOver = false }) {
  const { t } = useTranslation();
  const tiers = isOver ? [] : nextTiers(input);
  return (
    <>
      {ratioOutlook(input).map((ratio) => (
        <RatioCard key={ratio.by} ratio={ratio} isOver={isOver} />
      ))}
      {tiers.length > 0 && (
        <Card title={t("tiers.title")}>
          {tiers.map((tier) => (
            <Goal
              key={tier.key}
              {...nextTierWords(tier, input.terms.backs)}
              progress={tier.progress}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.tint },
  progress: { height: 8, borderRadius: 4, backgroundColor: colors.heroFrom },
}));
