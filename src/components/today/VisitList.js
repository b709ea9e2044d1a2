import useFirstRows from "../../hooks/common/useFirstRows";
import useOpen from "../../hooks/common/useOpen";
import VisitRow from "./VisitRow";

const ROWS_ABOVE_FOLD = 10;

export default function VisitList({ visits, backs, onDrink }) {
  const open = useOpen();
  return useFirstRows(visits, ROWS_ABOVE_FOLD).map((visit) => (
    <VisitRow key={visit.id} visit={visit} backs={backs} onOpen={open.visit} onDrink={onDrink} />
  ));
}
