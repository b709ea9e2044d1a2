import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarDays, Lock } from "../../assets/icons";
import { isMisdated } from "../../domain/shifts/times";
import { formatYen } from "../../helpers/format";
import useNightEditor from "../../hooks/night/useNightEditor";
import useShiftRow from "../../hooks/night/useShiftRow";
import Card from "../common/Card";
import Hero from "../common/Hero";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";
import VisitList from "../today/VisitList";
import NightFrame from "./NightFrame";
import PlaceFields from "./PlaceFields";
import SavedNight from "./SavedNight";
import TimeFields from "./TimeFields";

function OpenShiftFields({ night, saved }) {
  const { t } = useTranslation();
  const path = `shifts.${night.shifts.indexOf(saved)}`;
  const row = useShiftRow(night, path, saved);
  return (
    <Card title={t("today.enterEnd")}>
      {isMisdated(saved, night.now) && <PlaceFields shops={[]} path={path} row={row} />}
      <TimeFields night={night} path={path} saved={saved} row={row} />
    </Card>
  );
}

/** She can always end a shift, or it would stop her clocking in anywhere. */
function EndingForm({ night, saved, children }) {
  return (
    <NightFrame editor={useNightEditor(night, {})}>
      <OpenShiftFields night={night} saved={saved} />
      {children}
    </NightFrame>
  );
}

export default function ReadOnlyNight({ night }) {
  const { t } = useTranslation();
  const open = night.shifts.find((shift) => shift.end === null);
  const visits = night.shifts.flatMap((shift) => shift.visits);
  const records = (
    <>
      <Notice icon={Lock} text={t("errors.shopReadOnly")} />
      <Hero icon={CalendarDays} label={t("night.gross")} figure={formatYen(night.pay.gross)} />
      {night.shifts.length + night.entries.length > 0 && (
        <Card>
          <SavedNight night={night} />
          <View>
            <VisitList visits={visits} backs={night.terms.backs} />
          </View>
        </Card>
      )}
    </>
  );
  return open ? (
    <EndingForm night={night} saved={open}>
      {records}
    </EndingForm>
  ) : (
    <Body>{records}</Body>
  );
}
