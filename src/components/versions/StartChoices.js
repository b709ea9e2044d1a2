import { useTranslation } from "react-i18next";
import { CalendarDays } from "../../assets/icons";
import { formatDate, formatPeriod, formatSpan } from "../../helpers/format";
import { changesBetween } from "../../helpers/termsChangeWords";
import { Hint } from "../common/Card";
import { MenuItem } from "../common/Menu";
import Txt from "../common/Txt";

/** Where a version goes that would now start in the middle of a period. */
export default function StartChoices({ question: { previous, version, period, options }, answer }) {
  const { t } = useTranslation();
  const date = formatDate(version.startsOn, "fullDate");
  return (
    <>
      <Txt>{t("versions.start.why", { date, period: formatPeriod(period) })}</Txt>
      <Hint>{changesBetween(previous, version).join("\n")}</Hint>
      {options.map((start, index) => (
        <MenuItem
          key={start}
          icon={CalendarDays}
          label={formatSpan(start, null)}
          hint={t(index === 0 ? "versions.start.earlier" : "versions.start.later")}
          onPress={() => answer(start)}
        />
      ))}
    </>
  );
}
