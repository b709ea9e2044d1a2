import { everyRow } from "../domain/payslip/rows";
import { t } from "../locales";
import { formatFigure, quantityNames, rowTitle } from "./comparisonWords";
import { formatYen } from "./format";

/** "The payslip has ¥3,500 less", for a `difference` that isn't 0. */
function differenceText(unit, difference, row) {
  const direction = difference > 0 ? "more" : /^(count|days)$/.test(unit) ? "fewer" : "less";
  return t(`compare.${direction}`, { amount: formatFigure(unit, Math.abs(difference), row) });
}

const figureNote = (unit, mine, theirs, row) =>
  theirs === mine
    ? { note: t("compare.matches"), tone: "success" }
    : { note: differenceText(unit, theirs - mine, row), tone: "danger" };

function yenNote({ mine, theirs, priced, difference, knockOn, isShareOfPay, isEstimate }) {
  if (theirs === null) {
    const words = isEstimate ? "compare.worksOutRoughly" : "compare.worksOut";
    return priced === mine ? {} : { note: t(words, { amount: formatYen(priced) }), tone: "muted" };
  }
  if (!isShareOfPay || knockOn === 0) return figureNote("yen", mine, theirs);
  if (difference === 0) return { note: t("compare.follows"), tone: "success" };
  const fair = t("compare.fairWouldBe", { amount: formatYen(theirs - difference) });
  const title = differenceText("yen", difference);
  return { note: t("compare.qualified", { title, detail: fair }), tone: "danger" };
}

const box = (key, unit, label, name, mine, row) => ({
  key,
  unit,
  label,
  name: t("compare.onPayslip", { title: name }),
  mine: t("compare.mine", { figure: formatFigure(unit, mine, row) }),
});

/** A row's boxes in the form: `{ key, unit, label, name, mine }`, and a `note` with its `tone`. */
export function boxWords(row) {
  const quantities = row.quantities.map(({ key, unit, mine, theirs }) => {
    const { short, full } = quantityNames({ key, unit }, row);
    const note = theirs === null ? {} : figureNote(unit, mine, theirs, row);
    return { ...box(key, unit, short, full, mine, row), ...note };
  });
  if (row.mine === null) return quantities;
  const yen = box(row.key, row.unit, t("compare.yen"), rowTitle(row), row.mine);
  return [...quantities, { ...yen, ...yenNote(row) }];
}

/** The rows that a payslip's label can be tied to, as `{ key, title }`. */
export function tieTargets(rows) {
  const offered = everyRow(rows).filter(
    (row) => (row.isUsed || row === rows.bottomLine) && row.line?.kind !== "advance",
  );
  return offered.flatMap((row) => [
    ...(row.mine === null ? [] : [{ key: row.key, title: rowTitle(row) }]),
    ...row.quantities
      .filter(({ unit }) => unit === "yen")
      .map((each) => ({ key: each.key, title: quantityNames(each, row).full })),
  ]);
}
