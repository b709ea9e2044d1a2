import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { needsPrice } from "../../domain/shifts/visitForm";
import useAddDrink from "../../hooks/today/useAddDrink";
import Card from "../common/Card";
import VisitList from "./VisitList";

export default function TonightsVisits({ shifts, backs, readOnly }) {
  const { t } = useTranslation();
  const addDrink = useAddDrink();
  // One tap can't say what the drink cost.
  const isOneTap = !readOnly && !backs.some((back) => back.id === "drink" && needsPrice(back));
  // The table that she is at now comes first.
  const visits = shifts.flatMap((shift) => shift.visits).reverse();

  return (
    <Card title={t("today.visits")} hint={visits.length === 0 && t("today.noVisits")}>
      {visits.length > 0 && (
        <View>
          <VisitList visits={visits} backs={backs} onDrink={isOneTap ? addDrink : null} />
        </View>
      )}
    </Card>
  );
}
