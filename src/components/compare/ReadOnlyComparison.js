import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { comparePayslip } from "../../domain/payslip";
import { formatPeriod } from "../../helpers/format";
import { pair } from "../../helpers/reportWords";
import { sideBySide } from "../../helpers/sideBySide";
import useVeiledView from "../../hooks/pay/useVeiledView";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import { Body } from "../common/Screen";
import ReadOnlyNotice from "../shop/ReadOnlyNotice";
import Findings from "./Findings";

export default function ReadOnlyComparison({ view: saved }) {
  const view = useVeiledView(saved);
  const { t } = useTranslation();
  const comparison = comparePayslip(view);
  const rows = sideBySide(view.statement, comparison);
  return (
    <Body>
      <ReadOnlyNotice shopId={view.shop.id} />
      <Card title={formatPeriod(view.period)}>
        <View>
          {rows.map(({ style, texts: [title, working, mine, theirs] }, index) => (
            <FigureRow
              key={index}
              title={title}
              figure={mine}
              details={[working, theirs && pair(t("document.columns.theirs"), theirs)]}
              isTotal={style === "total"}
              style={styles[style]}
            />
          ))}
        </View>
        {comparison.isTyped && <Findings comparison={comparison} />}
      </Card>
    </Body>
  );
}

const styles = StyleSheet.create({ part: { paddingHorizontal: 16 } });
