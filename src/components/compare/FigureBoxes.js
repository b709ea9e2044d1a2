import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { rowTitle } from "../../helpers/comparisonWords";
import { boxWords } from "../../helpers/payslipFormWords";
import { Hint } from "../common/Card";
import Fold from "../common/Fold";
import { FormText } from "../common/FormFields";
import Panel from "../common/Panel";
import Txt from "../common/Txt";

// A minus needs the same keys as "39:15".
const INPUT_KINDS = {
  yen: "yen",
  signedYen: "hours",
  minutes: "hours",
  days: "count",
  count: "count",
};

/** A row's only box has the row's `title` beside it, in place of a label above. */
function Box({ field, unit, title, label, name, mine, note, tone }) {
  const input = { name: field, kind: INPUT_KINDS[unit], label, "aria-label": name };
  const verdict = note && (
    <Txt variant="label" tone={tone}>
      {note}
    </Txt>
  );
  if (!title) {
    return (
      <View style={[layout.half, layout.tight]}>
        <FormText {...input} hint={mine} />
        {verdict}
      </View>
    );
  }
  return (
    <View style={layout.tight}>
      <View style={layout.wrap}>
        <View style={layout.half}>
          <Txt variant="strong">{title}</Txt>
          <Hint>{mine}</Hint>
        </View>
        <FormText {...input} half hideLabel />
      </View>
      {verdict}
    </View>
  );
}

function Boxes({ row, fieldOf }) {
  const boxes = boxWords(row);
  const title = rowTitle(row);
  const draw = ({ key, ...words }) => (
    <Box key={key} field={fieldOf(key)} title={boxes.length === 1 && title} {...words} />
  );
  if (boxes.length === 1) return draw(boxes[0]);
  return (
    <View style={layout.tight}>
      <Txt variant="strong">{title}</Txt>
      <View style={layout.wrap}>{boxes.map(draw)}</View>
    </View>
  );
}

const isTyped = (row) => [row, ...row.quantities].some(({ theirs }) => theirs !== null);

/** One row of her statement, with a box for each of the payslip's figures. */
export default function FigureBoxes({ row, fieldOf, children }) {
  const { t } = useTranslation();
  // A row that only a paste brought up stays while she clears its box.
  const [isShown, setShown] = useState(row.isUsed);
  if (!isShown && isTyped(row)) setShown(true);
  if (!isShown) return null;

  const { parts } = row;
  return (
    <Panel label={rowTitle(row)}>
      <Boxes row={row} fieldOf={fieldOf} />
      {parts.length > 0 && (
        <Fold
          label={t("compare.parts", { count: parts.length })}
          fields={parts
            .flatMap((part) => [part, ...part.quantities])
            .map(({ key }) => fieldOf(key))}
          startsOpen={row.key === "timePay" || parts.some(isTyped)}
        >
          {parts.map((part) => (
            <Boxes key={part.key} row={part} fieldOf={fieldOf} />
          ))}
        </Fold>
      )}
      {children}
    </Panel>
  );
}
