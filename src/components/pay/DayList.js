import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { groupBy, sumOf } from "../../domain/lists";
import { byStart } from "../../domain/shifts/times";
import { formatDate, formatShiftTimes, formatYen, joinParts } from "../../helpers/format";
import { entryName } from "../../helpers/recordWords";
import IconBadge from "../common/IconBadge";
import { Caption } from "../common/Menu";
import StripedRow from "../common/StripedRow";

export default function DayList({ input, days, onOpen }) {
  const { t } = useTranslation();
  const shiftsOn = groupBy([...input.shifts].sort(byStart), (shift) => shift.businessDate);
  const entriesOn = groupBy(input.entries, (entry) => entry.date);
  const dates = [...new Set([...shiftsOn.keys(), ...entriesOn.keys()])].sort().reverse();
  if (dates.length === 0) return null;

  return (
    <View>
      <Caption>{t("pay.days")}</Caption>
      {dates.map((date) => {
        const shifts = shiftsOn.get(date) ?? [];
        const count = sumOf(shifts, (shift) => shift.visits.length);
        const day = days.find((each) => each.date === date);
        return (
          <StripedRow
            key={date}
            stripe={shifts.length > 0 ? "heroFrom" : "border"}
            lead={<IconBadge size={36} text={formatDate(date, "weekday")} />}
            title={formatDate(date, "monthDay")}
            figure={day && formatYen(day.gross)}
            details={[
              joinParts([
                ...shifts.map(formatShiftTimes),
                count > 0 && t("units.visits", { count }),
              ]),
              joinParts(
                (entriesOn.get(date) ?? []).map(
                  (entry) => `${entryName(entry)} ${formatYen(entry.yen)}`,
                ),
              ),
            ]}
            onPress={() => onOpen(date)}
          />
        );
      })}
    </View>
  );
}
