import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isLogged } from "../../domain/shifts/nightPay";
import { timesText, totalsText } from "../../helpers/nightWords";
import { shiftNotes } from "../../helpers/recordWords";
import FigureRow from "../common/FigureRow";
import PayRows from "./PayRows";

/** What is saved of a night, as rows. `planId` is a shift that she entered ahead. */
export default function SavedNight({ night, planId, onOpen }) {
  const { t } = useTranslation();
  return (
    <View>
      {night.shifts.map((shift) => (
        <FigureRow
          key={shift.id}
          title={t(shift.id === planId ? "shift.plan" : "shift.title")}
          figure={timesText(shift)}
          details={[shiftNotes(shift), shift.totals && totalsText(shift, night)]}
          onPress={onOpen}
        />
      ))}
      <PayRows lines={night.pay.lines.filter(isLogged)} />
    </View>
  );
}
