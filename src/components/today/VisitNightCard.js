import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { isUntimed } from "../../domain/shifts/times";
import { mayClockIn, wantsClockIn } from "../../domain/shifts/visitNight";
import { formatDate, formatShiftTimes, formatTime, joinParts } from "../../helpers/format";
import useVisitMoment from "../../hooks/today/useVisitMoment";
import Card, { Hint } from "../common/Card";
import Choice from "../common/Choice";
import Fold from "../common/Fold";
import { FormChoice, FormPicker } from "../common/FormFields";

/** What saving does on a night that has no times yet. */
function BeforeClockIn({ night, isNew }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [clocksIn, douhan] = useWatch({ name: ["clocksIn", "douhan"] });
  const at = useVisitMoment(night);
  const untimed = t(night.date === night.today ? "visit.untilClockIn" : "visit.untilTimes");
  if (!isNew || !at || !mayClockIn(night, at)) return <Hint>{untimed}</Hint>;

  return (
    <Choice
      label={t("visit.notClockedIn")}
      hint={untimed}
      options={[true, false]}
      labelOf={(each) =>
        t(each ? "visit.clockInAt" : "visit.clockInLater", { time: formatTime(at) })
      }
      value={wantsClockIn({ clocksIn, douhan })}
      onChange={(each) => setValue("clocksIn", each, { shouldDirty: true })}
    />
  );
}

/** The night that the visit is on, which opens to move it to another. */
export default function VisitNightCard({ night, nearDates, isNew, onChange }) {
  const { t } = useTranslation();
  const timed = night.shifts.filter((shift) => !isUntimed(shift));
  const title = t("visit.nightOf", { date: formatDate(night.date) });
  return (
    <>
      <Fold label={joinParts([title, ...timed.map(formatShiftTimes)])} fields={["date"]}>
        <FormChoice
          name="date"
          label={t("visit.night")}
          options={nearDates}
          labelOf={(date) => formatDate(date)}
          onChange={onChange}
        />
        <FormPicker mode="date" name="date" label={t("visit.otherNight")} onChange={onChange} />
      </Fold>
      {timed.length === 0 && (
        <Card>
          <BeforeClockIn night={night} isNew={isNew} />
        </Card>
      )}
    </>
  );
}
