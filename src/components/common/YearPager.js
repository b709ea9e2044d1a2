import { useTranslation } from "react-i18next";
import { EARLIEST_DATE, LATEST_DATE } from "../../constants/limits";
import Pager from "./Pager";

export default function YearPager({ year, onChange }) {
  const { t } = useTranslation();
  const to = (other) =>
    `${other}-01-01` > EARLIEST_DATE && `${other}-12-31` < LATEST_DATE
      ? () => onChange(other)
      : null;
  return (
    <Pager
      unit="year"
      label={t("formats.year", { year })}
      onPrevious={to(year - 1)}
      onNext={to(year + 1)}
    />
  );
}
