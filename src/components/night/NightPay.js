import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatYen } from "../../helpers/format";
import useNightPreview from "../../hooks/night/useNightPreview";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import PayRows from "./PayRows";

/** The night's gross as she types, above Save. */
export function PaySummary({ night, editor }) {
  const { t } = useTranslation();
  const pay = useNightPreview(night, editor);
  return <FigureRow title={t("night.gross")} figure={pay ? formatYen(pay.gross) : "–"} />;
}

/** The night's share of each line of the statement, as she types. */
export function PayCard({ night, editor }) {
  const { t } = useTranslation();
  const pay = useNightPreview(night, editor);
  if (!pay || pay.lines.length === 0) return null;
  return (
    <Card title={t("night.pays")} hint={t("night.paysHint")}>
      <View>
        <PayRows lines={pay.lines} />
        <FigureRow isTotal title={t("night.left")} figure={formatYen(pay.due)} />
      </View>
    </Card>
  );
}
