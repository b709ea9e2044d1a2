import useAfterPaint from "../../hooks/common/useAfterPaint";
import useOpen from "../../hooks/common/useOpen";
import VisitRow from "./VisitRow";

const ROWS_ABOVE_FOLD = 10;

export default function VisitList({ visits, backs, onDrink }) {
  const open = useOpen();
  const isWhole = useAfterPaint(true);
  return visits
    .slice(0, isWhole ? visits.length : ROWS_ABOVE_FOLD)
    .map((visit) => (
      <VisitRow key={visit.id} visit={visit} backs={backs} onOpen={open.visit} onDrink={onDrink} />
    ));
}
