import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatYen } from "../../helpers/format";
import { statementRows } from "../../helpers/statementRows";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";

// A new record changes only a few rows.
const Row = memo(function Row({ rowKey, title, sum, note, amount, isTotal, isRate, onOpen }) {
  return (
    <FigureRow
      title={title}
      details={[sum, note]}
      figure={formatYen(amount)}
      tone={isRate ? "accent" : "text"}
      isTotal={isTotal}
      onPress={() => onOpen(rowKey)}
    />
  );
});

export default memo(function StatementCard({ statement, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card title={t("pay.statement")}>
      <View>
        {statementRows(statement).map(({ key, line, ...row }) => (
          <Row key={key} rowKey={key} onOpen={onOpen} {...row} />
        ))}
      </View>
    </Card>
  );
});
