import { EARLIEST_DATE, LATEST_DATE } from "../../constants/limits";
import { addDays } from "../../domain/calendar";
import { formatPeriod } from "../../helpers/format";
import Pager from "../common/Pager";

/** `onChange` gets a date in the period before or after. */
export default function PeriodPager({ period, onChange }) {
  const to = (date) => (date >= EARLIEST_DATE && date <= LATEST_DATE ? () => onChange(date) : null);
  return (
    <Pager
      unit="period"
      label={formatPeriod(period)}
      onPrevious={to(addDays(period.start, -1))}
      onNext={to(addDays(period.end, 1))}
    />
  );
}
