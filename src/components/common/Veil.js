import { useSelector } from "react-redux";
import { VeilContext } from "../../hooks/common/useVeil";

export function VeilProvider({ children }) {
  const isVeiled = useSelector((state) => state.privacy.choices.veils);
  return <VeilContext value={isVeiled}>{children}</VeilContext>;
}

/** For what she can't do without and what gives nothing away, such as a menu's prices. */
export function Unveiled({ children }) {
  return <VeilContext value={false}>{children}</VeilContext>;
}
