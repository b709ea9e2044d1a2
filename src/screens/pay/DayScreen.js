import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarDays, CalendarPlus, Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import FigureRow from "../../components/common/FigureRow";
import Hero from "../../components/common/Hero";
import Loaded from "../../components/common/Loaded";
import Message from "../../components/common/Message";
import Screen, { Body } from "../../components/common/Screen";
import VisitList from "../../components/today/VisitList";
import { formatDate, formatShiftTimes, formatYen } from "../../helpers/format";
import { entryName, shiftNotes } from "../../helpers/recordWords";
import useOpen from "../../hooks/common/useOpen";
import useDay from "../../hooks/pay/useDay";

export default function DayScreen({ navigation: { navigate }, route: { params } }) {
  const { t } = useTranslation();
  const open = useOpen();

  const records = ({ gross, shifts, entries, backs }) => (
    <>
      <Hero
        icon={CalendarDays}
        above={t("today.businessDay", { date: formatDate(params.date) })}
        label={t("pay.dayGross")}
        figure={formatYen(gross)}
      />
      {shifts.map((shift) => (
        <Card key={shift.id}>
          <View>
            <FigureRow
              title={t("shift.title")}
              figure={formatShiftTimes(shift)}
              details={[shiftNotes(shift)]}
              onPress={() => open.shift(shift.id)}
            />
            <VisitList visits={shift.visits} backs={backs} />
          </View>
          <Button
            kind="outlined"
            icon={Plus}
            label={t("visit.add")}
            onPress={() => navigate("VisitEditor", { shiftId: shift.id })}
          />
        </Card>
      ))}
      {entries.map((entry) => (
        <Card key={entry.id}>
          <FigureRow
            title={entryName(entry)}
            figure={formatYen(entry.yen)}
            onPress={() => open.entry(entry.id)}
          />
        </Card>
      ))}
      {shifts.length + entries.length === 0 && (
        <Message icon={CalendarDays} title={t("pay.emptyDay")} />
      )}
      <View style={layout.wrap}>
        <Button
          kind="quiet"
          icon={CalendarPlus}
          label={t("shift.add")}
          onPress={() => navigate("ShiftEditor", { ...params, onThatDay: true })}
          style={layout.grow}
        />
        <Button
          kind="quiet"
          icon={Plus}
          label={t("entry.add")}
          onPress={() => navigate("EntryEditor", params)}
          style={layout.grow}
        />
      </View>
    </>
  );

  return (
    <Screen title={formatDate(params.date, "fullDay")}>
      <Body>
        <Loaded query={useDay(params)}>{records}</Loaded>
      </Body>
    </Screen>
  );
}
