import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useAddDrink from "../../hooks/today/useAddDrink";
import Card from "../common/Card";
import VisitList from "./VisitList";

export default function TonightsVisits({ shifts, backs, readOnly }) {
  const { t } = useTranslation();
  const addDrink = useAddDrink();
  // The table that she is at now comes first.
  const visits = shifts.flatMap((shift) => shift.visits).reverse();

  return (
    <Card title={t("visit.listTitle")} hint={visits.length === 0 && t("visit.listEmpty")}>
      {visits.length > 0 && (
        <View>
          <VisitList visits={visits} backs={backs} onDrink={readOnly ? null : addDrink} />
        </View>
      )}
    </Card>
  );
}
