import { useTranslation } from "react-i18next";
import { ArrowRight, CalendarCheck, Trash2 } from "../../assets/icons";
import { addDays } from "../../domain/calendar";
import { receivedOf } from "../../domain/payday/payments";
import { formatDate, formatPeriod, formatYen } from "../../helpers/format";
import { MenuItem } from "../common/Menu";
import Txt from "../common/Txt";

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
      {options.map((option) => (
        <MenuItem
          key={option.end}
          icon={ArrowRight}
          label={t("versions.payslip.move", { period: formatPeriod(option) })}
          hint={taken.includes(option.end) && t("versions.payslip.joins")}
          onPress={() => answer(option.end)}
        />
      ))}
      <MenuItem
        icon={Trash2}
        label={t("versions.payslip.clear")}
        hint={t("versions.payslip.clearHint")}
        onPress={() => answer("clear")}
      />
    </>
  );
}
