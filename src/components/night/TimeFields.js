import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { dateOf } from "../../domain/calendar";
import { needsEnd } from "../../domain/shifts/nightForm";
import { formatDate } from "../../helpers/format";
import { FormPicker } from "../common/FormFields";

export default function TimeFields({ night, path, saved, row: { businessDate, times } }) {
  const { t } = useTranslation();
  const nextDayHint = (moment) =>
    moment &&
    dateOf(moment) !== businessDate &&
    t("shift.nextDay", { date: formatDate(dateOf(moment)) });
  const canStayIn = !needsEnd({ ...night, date: businessDate }, saved);
  return (
    <View style={layout.wrap}>
      <FormPicker
        half
        mode="time"
        name={`${path}.startClock`}
        label={t("shift.start")}
        hint={nextDayHint(times?.start)}
      />
      <FormPicker
        half
        clearable={canStayIn}
        mode="time"
        name={`${path}.endClock`}
        label={t("shift.end")}
        placeholder={canStayIn ? t("shift.stillIn") : undefined}
        hint={nextDayHint(times?.end)}
      />
    </View>
  );
}
