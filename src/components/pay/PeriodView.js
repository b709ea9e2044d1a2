import useDestinations from "../../hooks/pay/useDestinations";
import PeriodCalendarSide from "./PeriodCalendarSide";
import PeriodPager from "./PeriodPager";
import SideSwitch from "./SideSwitch";
import StatementSide from "./StatementSide";

const SIDES = { statement: StatementSide, calendar: PeriodCalendarSide };

/** `tab` is from usePayTab. */
export default function PeriodView({ view, tab, readOnly }) {
  const go = useDestinations(view, tab.show);
  const Side = SIDES[tab.side];
  return (
    <>
      <PeriodPager period={view.period} onChange={tab.show} />
      <SideSwitch side={tab.side} onChange={tab.showSide} />
      <Side
        key={view.period.start}
        view={view}
        readOnly={readOnly}
        isTurning={tab.isTurning}
        go={go}
      />
    </>
  );
}
