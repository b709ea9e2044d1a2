import { withLabels } from "../../domain/export/ownLabels";
import { useIsVeiled } from "../common/useVeil";

/** A period's view to show. While she hides names it has none of her labels, which may hold one. */
export default function useVeiledView(view) {
  return useIsVeiled() ? withLabels([], view) : view;
}
