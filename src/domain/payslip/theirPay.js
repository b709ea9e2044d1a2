import { sumOf } from "../lists.js";
import { quantityKeyOf } from "./rows.js";

const TOTAL_TIME = { hour: "minutes", day: "days" };

/**
 * The ways to share the payslip's time among her rates. What its total leaves unaccounted for may
 * be at any rate whose own time she hasn't typed: a rate whose yen differs comes first.
 */
function timeSplits({ lines, paidBy }, typed) {
  const timeLines = lines.filter((line) => line.total === "timePay");
  const timeOf = (line) => typed[quantityKeyOf(line)] ?? line.quantity;
  const quantities = Object.fromEntries(timeLines.map((line) => [line.key, timeOf(line)]));
  const placed = sumOf(timeLines, timeOf);
  const left = (typed[TOTAL_TIME[paidBy]] ?? placed) - placed;

  const open = timeLines.filter(
    (line) => left !== 0 && !(quantityKeyOf(line) in typed) && line.quantity + left >= 0,
  );
  const differing = open.filter((line) => (typed[line.key] ?? line.amount) !== line.amount);
  const untyped = open.filter((line) => !(line.key in typed));
  const splits = (differing.length > 0 ? differing : untyped).map((line) => ({
    ...quantities,
    [line.key]: line.quantity + left,
  }));
  return splits.length > 0 ? splits : [quantities];
}

/**
 * Her period priced again with each of the payslip's figures in place of her own. `fits(pay)` says
 * whether a pricing leads to the amount paid, which settles the rate of time that is missing.
 */
export function theirPayOf({ statement, reprice }, typed, extraLines, fits) {
  const backs = statement.lines.filter((line) => line.kind === "back");
  const counts = Object.fromEntries(backs.map(({ backId }) => [backId, typed[`count:${backId}`]]));
  const { minutes, days, sales, rate } = typed;
  const typedLines = statement.lines.filter(({ key }) => key in typed);

  const ways = timeSplits(statement, typed).map((quantities) => {
    const changes = { minutes, days, sales, rate, counts, quantities, amounts: typed, extraLines };
    const pay = reprice(changes);
    // At a new rate that another line already has, the two would merge and lose a typed amount.
    if (typedLines.every(({ key }) => pay.lines.some((line) => line.key === key))) {
      return { changes, pay };
    }
    const apart = { ...changes, rate: statement.rate };
    return { changes: apart, pay: reprice(apart) };
  });
  const fitting = ways.find(({ pay }) => fits(pay));
  const { changes, pay } = fitting ?? ways[0];

  return {
    pay,
    isTimeUncertain: ways.length > 1 && !fitting,
    /** The same without the payslip's yen for `key`, and with `moreGross` yen of other pay. */
    without: (key, moreGross) =>
      reprice({
        ...changes,
        amounts: { ...typed, [key]: null },
        extraLines: [...extraLines, { label: "", kind: "earning", yen: moreGross }],
      }),
  };
}
