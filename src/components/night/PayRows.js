import { formatYen } from "../../helpers/format";
import { veiledTitle } from "../../helpers/lineWords";
import useVeil from "../../hooks/common/useVeil";
import FigureRow from "../common/FigureRow";

/** A night's share of some statement lines, signed by what each does to pay day's amount. */
export default function PayRows({ lines }) {
  const veil = useVeil();
  return lines.map(({ line, amount }) => (
    <FigureRow
      key={line.key}
      title={veiledTitle(line, veil)}
      figure={formatYen(line.sign * amount)}
    />
  ));
}
