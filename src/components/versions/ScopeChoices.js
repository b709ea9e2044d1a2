import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CalendarClock, CalendarDays, CalendarPlus, History, Pencil } from "../../assets/icons";
import { addDays } from "../../domain/calendar";
import { periodAt } from "../../domain/shop/versions";
import { formatSpan } from "../../helpers/format";
import Button from "../common/Button";
import { Hint } from "../common/Card";
import { MenuItem } from "../common/Menu";
import PeriodPager from "../pay/PeriodPager";

const ICONS = {
  thisPeriod: CalendarDays,
  nextPeriod: CalendarPlus,
  correction: Pencil,
  always: History,
};

/** From when changed terms apply. */
export default function ScopeChoices({ question: { starts, cycleFrom, versions, today }, answer }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(null);
  const hintOf = (scope, from) =>
    [
      formatSpan(from, null),
      t(`versions.scopeHints.${scope}`),
      scope === "correction" &&
        cycleFrom < from &&
        t("versions.cycleReaches", { span: formatSpan(cycleFrom, null) }),
    ]
      .filter(Boolean)
      .join("\n");

  if (date) {
    return (
      <>
        <Hint>{t("versions.pickPeriod")}</Hint>
        <PeriodPager period={periodAt(versions, date)} onChange={setDate} />
        <Button label={t("versions.startHere")} onPress={() => answer(date)} />
      </>
    );
  }
  return (
    <>
      {Object.entries(starts).map(([scope, from]) => (
        <MenuItem
          key={scope}
          icon={ICONS[scope]}
          label={t(`versions.scopes.${scope}`)}
          hint={hintOf(scope, from)}
          onPress={() => answer(scope)}
        />
      ))}
      <MenuItem
        icon={CalendarClock}
        label={t("versions.scopes.another")}
        hint={t("versions.scopeHints.another")}
        // She most often learns of a raise from the last period's payslip.
        onPress={() => setDate(addDays(periodAt(versions, today).start, -1))}
      />
    </>
  );
}
