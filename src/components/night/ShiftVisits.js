import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import Button from "../common/Button";
import Card from "../common/Card";
import VisitList from "../today/VisitList";

export default function ShiftVisits({ shiftId, visits, backs, isUnsaved, onOpen }) {
  const { t } = useTranslation();
  const mustSave = useFormState().isDirty || isUnsaved;
  return (
    <Card title={t("today.visits")} hint={mustSave && t("night.visitSaves")}>
      {visits.length > 0 && (
        <View>
          <VisitList
            visits={visits}
            backs={backs}
            onOpen={(visitId) => onOpen({ visitId }, mustSave)}
          />
        </View>
      )}
      <Button
        kind="outlined"
        icon={Plus}
        label={t("visit.add")}
        onPress={() => onOpen({ shiftId }, mustSave)}
      />
    </Card>
  );
}
