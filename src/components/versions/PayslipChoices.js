import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ArrowRight, CalendarCheck, Trash2 } from "../../assets/icons";
import { addDays } from "../../domain/calendar";
import { receivedOf } from "../../domain/payday/payments";
import { formatDate, formatPeriod, formatYen } from "../../helpers/format";
import { MenuItem } from "../common/Menu";
import Pager from "../common/Pager";
import Txt from "../common/Txt";

// A month becomes up to six weeks, or 31 days.
const MOST_TO_LIST = 3;

function Moves({ options, taken, answer }) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(options.length - 1);
  const move = (option) => (
    <MenuItem
      key={option.end}
      icon={ArrowRight}
      label={t("versions.payslip.move", { period: formatPeriod(option) })}
      hint={taken.includes(option.end) && t("versions.payslip.joins")}
      onPress={() => answer(option.end)}
    />
  );
  if (options.length <= MOST_TO_LIST) return options.map(move);

  const to = (other) => (options[other] ? () => setPlace(other) : null);
  return (
    <>
      <Pager
        unit="period"
        label={formatPeriod(options[place])}
        onPrevious={to(place - 1)}
        onNext={to(place + 1)}
      />
      {move(options[place])}
    </>
  );
}

/** What becomes of a payslip whose period would be no more. */
export default function PayslipChoices({ question, answer }) {
  const { t } = useTranslation();
  const { payslip, period, options, taken, keptUntil } = question;
  const paid = receivedOf(payslip);
  const what = paid === null ? t("versions.payslip.figures") : formatYen(paid);
  return (
    <>
      <Txt>{t("versions.payslip.why", { what, period: formatPeriod(period) })}</Txt>
      {keptUntil && (
        <MenuItem
          icon={CalendarCheck}
          label={t("versions.payslip.keep")}
          hint={t("versions.payslip.keepHint", {
            date: formatDate(addDays(keptUntil, 1), "fullDate"),
          })}
          onPress={() => answer("keep")}
        />
      )}
      <Moves options={options} taken={taken} answer={answer} />
      <MenuItem
        icon={Trash2}
        label={t("versions.payslip.clear")}
        hint={t("versions.payslip.clearHint")}
        onPress={() => answer("clear")}
      />
    </>
  );
}
