import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useOpen from "../../hooks/common/useOpen";
import useAddDrink from "../../hooks/today/useAddDrink";
import Card from "../common/Card";
import VisitRow from "./VisitRow";

export default function TonightsVisits({ shifts, backs, readOnly }) {
  const { t } = useTranslation();
  const open = useOpen();
  const addDrink = useAddDrink();
  // The table that she is at now comes first.
  const visits = shifts.flatMap((shift) => shift.visits).reverse();

  return (
    <Card title={t("today.visits")} hint={visits.length === 0 && t("today.noVisits")}>
      {visits.length > 0 && (
        <View>
          {visits.map((visit) => (
            <VisitRow
              key={visit.id}
              visit={visit}
              backs={backs}
              onOpen={open.visit}
              onDrink={readOnly ? null : addDrink}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
