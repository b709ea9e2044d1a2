import { labelOf } from "./labels.js";
import { isAmount, readingOf } from "./readings.js";

// No label has more figures than this, and the limit keeps the reading of one label quick.
const MOST_FIGURES = 12;

const isFilled = ({ unit }) => unit !== "blank";

/** Figures in groups, a new one starting wherever `starts` says. */
function split(figures, starts) {
  const groups = [];
  figures.forEach((figure, index) => {
    if (index === 0 || starts(figure, figures[index - 1])) groups.push([]);
    groups.at(-1).push(figure);
  });
  return groups;
}

const cellsOf = (figures) => split(figures, (figure) => !figure.continues);

/** A table's column of counts, which only its backs have, and then its column of yen. */
function countsThenYen(figures, items) {
  const backs = items.filter(({ label }) => label.meaning?.key?.startsWith("back:"));
  const [counts, amounts] = [figures.slice(0, backs.length), figures.slice(backs.length)];
  if (counts.some(({ unit }) => unit !== "count") || amounts.length !== items.length) return [];
  const countOf = new Map(backs.map((back, at) => [back, [counts[at]]]));
  return items.map((item, at) => [...(countOf.get(item) ?? []), amounts[at]]);
}

/** The ways in which rows of figures could be dealt out to `items`, likeliest first. */
function dealings(rows, items) {
  const count = items.length;
  const withoutGaps = rows.flat().filter((figure) => !figure.isGap);
  const cells = [cellsOf(rows.flat()), cellsOf(withoutGaps)];
  const columns = cells
    .filter(({ length }) => length % count === 0)
    .map((each) =>
      Array.from({ length: count }, (_, column) =>
        Array.from({ length: each.length / count }, (__, row) => each[row * count + column]).flat(),
      ),
    );
  // "5本, 10,000, 3本, 3,000" is each quantity with its yen, unless quantities run together.
  const startsSum = (figure, before) =>
    !figure.continues && (isAmount(before) || !isAmount(figure));
  const sums = split(withoutGaps, startsSum);
  return [rows, ...cells, countsThenYen(withoutGaps, items), sums, ...columns].filter(
    ({ length }) => length === count,
  );
}

/** The labels that could be the ones with figures to come: titles and names have none. */
function lineUps(run, counts) {
  const needed = ({ label }) => label.needsFigure;
  const firstNeeded = run.findIndex(needed);
  const tails = counts
    .filter((count) => count < run.length)
    .filter((count) => firstNeeded < 0 || run.length - count <= firstNeeded)
    .map((count) => run.slice(-count));
  const hasNoQuantity = ({ figures }) => figures.every(({ unit }) => unit === "percent");
  return [run, ...tails, run.filter(needed), run.filter(needed).filter(hasNoQuantity)].filter(
    ({ length }) => length > 0,
  );
}

/** Every label of a payslip with what its figures say. See `readingOf`. */
export function readingsOf(lines, vocabulary, paidBy) {
  const readings = [];
  const read = ({ label, figures }) => readingOf(label, figures.slice(0, MOST_FIGURES), paidBy);

  function makesSense(item) {
    const { found, amounts, unsure } = read(item);
    if (unsure.length > 0) return false;
    return (
      found.length + amounts.length > 0 || !item.label.needsFigure || !item.figures.some(isFilled)
    );
  }

  /** Gives a run of labels the figures that follow it, in order, if they fit it exactly. */
  function deal(run, rows) {
    const counts = [rows.length, cellsOf(rows.flat()).length, 1];
    for (const items of lineUps(run, counts)) {
      for (const groups of dealings(rows, items)) {
        const dealt = items.map((item, at) => ({
          ...item,
          figures: [...item.figures, ...groups[at]],
        }));
        if (!dealt.every(makesSense)) continue;
        items.forEach((item, at) => (item.figures = dealt[at].figures));
        return true;
      }
    }
    return false;
  }

  /** Several labels before a figure on one line are one label, but for a table's empty cells. */
  function joined(labels) {
    const first = labels.findLastIndex(
      (label, at) => at > 0 && labels[at - 1].meaning && labels[at - 1].cell !== label.cell,
    );
    return labelOf(labels.slice(Math.max(0, first)), vocabulary);
  }

  let run = [];
  let rows = [];
  function closeRun() {
    if (rows.length > 0 && run.length > 0 && !deal(run, rows)) {
      const lastLine = run.filter(({ label }) => label.line === run.at(-1).label.line);
      // One figure is the line's above it. More than that, with labels to spare, could be anyone's.
      const isClear = rows.length === 1 && (cellsOf(rows[0]).length === 1 || lastLine.length === 1);
      if (isClear || run.filter(({ label }) => label.needsFigure).length === 1) {
        const last = run.at(-1);
        if (last.figures.length === 0)
          last.label = labelOf(
            lastLine.map(({ label }) => label),
            vocabulary,
          );
        last.figures = [...last.figures, ...rows.flat()];
      }
    }
    readings.push(...run.map(read));
    [run, rows] = [[], []];
  }

  for (const stretches of lines) {
    const labelled = stretches.filter(({ labels }) => labels.length > 0);
    const leading = stretches[0]?.labels.length === 0 ? stretches[0].figures : [];
    const isRemark = ({ labels, figures }) =>
      figures.length === 0 && !labels.some((label) => label.needsFigure);
    if (leading.some((figure) => !figure.isGap) && labelled.every(isRemark)) {
      if (labelled.length === 0 || leading.some(isFilled)) rows.push(leading);
      continue;
    }

    for (const [index, stretch] of labelled.entries()) {
      if (index > 0 && isRemark(stretch)) continue;
      if (rows.length > 0) closeRun();
      const { labels, figures } = stretch;
      const items = labels.map((label) => ({ label, figures: [] }));
      if (figures.every((figure) => figure.isGap)) {
        run.push(...items);
        continue;
      }

      const isRun = labels.length > 1 && labels.every((label) => label.needsFigure);
      const isDealt = isRun && cellsOf(figures).length === labels.length && deal(items, [figures]);
      const item = { label: joined(labels), figures };
      const { amounts, unsure } = read(item);
      const isOpen = amounts.length + unsure.length === 0 && figures.some(isFilled);
      run.push(...(isDealt ? items : [item]));
      // "本指名 5本" may yet get its yen from the lines below. A label that has its yen ends the run.
      if (isDealt || !isOpen) closeRun();
    }
  }
  closeRun();
  return readings;
}
