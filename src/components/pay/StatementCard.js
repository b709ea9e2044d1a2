import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatYen } from "../../helpers/format";
import { statementRows } from "../../helpers/statementRows";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";

function Row({ rowKey, title, formula, note, amount, isTotal, isRate, onOpen }) {
  return (
    <FigureRow
      title={title}
      details={[formula, note]}
      figure={formatYen(amount)}
      tone={isRate ? "accent" : "text"}
      isTotal={isTotal}
      onPress={() => onOpen(rowKey)}
    />
  );
}

export default function StatementCard({ statement, onOpen }) {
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
}
