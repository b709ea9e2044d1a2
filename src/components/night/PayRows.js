import { formatYen } from "../../helpers/format";
import { lineWords } from "../../helpers/lineWords";
import FigureRow from "../common/FigureRow";

/** A night's share of some statement lines, signed by what each does to pay day's amount. */
export default function PayRows({ lines }) {
  return lines.map(({ line, amount }) => (
    <FigureRow
      key={line.key}
      title={lineWords(line).title}
      figure={formatYen(line.sign * amount)}
    />
  ));
}
