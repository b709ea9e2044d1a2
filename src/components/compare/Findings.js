import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { findingLines, formatEffect, grossCheckText } from "../../helpers/comparisonWords";
import { Hint } from "../common/Card";
import FigureRow from "../common/FigureRow";
import Notice from "../common/Notice";
import Txt from "../common/Txt";

/** What Line by line found. Its amounts add up to the whole difference. */
export default function Findings({ comparison }) {
  const { t } = useTranslation();
  const lines = findingLines(comparison);
  const grossCheck = grossCheckText(comparison);
  const foundNothing = !grossCheck && lines.every(({ kind }) => kind === "unexplained");
  return (
    <View role="group" aria-label={t("compare.findings")} style={layout.tight}>
      <Txt variant="strong">{t("compare.findings")}</Txt>
      {foundNothing && <Hint>{t("compare.allMatch")}</Hint>}
      <View>
        {lines.map(({ key, kind, title, detail, amount }) => (
          <FigureRow
            key={key}
            title={title}
            details={[detail]}
            figure={amount === 0 && kind === "row" ? null : formatEffect(amount)}
            tone={amount < 0 && kind !== "knockOn" ? "danger" : undefined}
          />
        ))}
      </View>
      {grossCheck && <Notice text={grossCheck} />}
    </View>
  );
}
