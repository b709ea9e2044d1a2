import useDestinations from "../../hooks/pay/useDestinations";
import useVeiledView from "../../hooks/pay/useVeiledView";
import PeriodCalendarSide from "./PeriodCalendarSide";
import PeriodPager from "./PeriodPager";
import SideSwitch from "./SideSwitch";
import StatementSide from "./StatementSide";

const SIDES = { statement: StatementSide, calendar: PeriodCalendarSide };

/** `tab` is from usePayTab. */
export default function PeriodView({ view: saved, tab, readOnly }) {
  const view = useVeiledView(saved);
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
