import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { themedStyles, useColors } from "../../assets/theme";
import { datesBetween } from "../../domain/calendar";
import { formatDate, formatYen } from "../../helpers/format";
import Card, { Hint } from "../common/Card";

const HEIGHT = 96;

export default function DaysChart({ period, days }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const best = days.reduce((a, b) => (b.gross > a.gross ? b : a));
  const grossOn = new Map(days.map((day) => [day.date, day.gross]));
  const bars = datesBetween(period.start, period.end).map((date) => ({
    value: grossOn.get(date) ?? 0,
    frontColor: date === best.date ? colors.heroFrom : colors.heroTo,
  }));
  const slot = width / bars.length;
  const caption = t("pay.bestDay", { date: formatDate(best.date), amount: formatYen(best.gross) });

  return (
    <Card title={t("pay.chart")} hint={caption}>
      <View
        role="img"
        aria-label={caption}
        style={styles.plot}
        onLayout={({ nativeEvent }) => startTransition(() => setWidth(nativeEvent.layout.width))}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={HEIGHT}
            maxValue={Math.max(1, best.gross)}
            barWidth={slot * 0.7}
            spacing={slot * 0.3}
            initialSpacing={slot * 0.15}
            endSpacing={0}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            noOfSections={1}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            xAxisColor={colors.border}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.axis}>
        <Hint>{formatDate(period.start, "monthDay")}</Hint>
        <Hint>{formatDate(period.end, "monthDay")}</Hint>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  plot: { height: HEIGHT + 12, overflow: "hidden" },
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: -8 },
}));
