import useOpen from "../../hooks/common/useOpen";
import VisitRow from "./VisitRow";

export default function VisitList({ visits, backs, onOpen, onDrink }) {
  const open = useOpen();
  return visits.map((visit) => (
    <VisitRow
      key={visit.id}
      visit={visit}
      backs={backs}
      onOpen={onOpen ?? open.visit}
      onDrink={onDrink}
    />
  ));
}
