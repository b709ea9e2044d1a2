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

/** Units at several prices, or at a percentage, aren't all worth the same. */
const hasUnevenUnits = ({ prices }) =>
  prices.filter(({ count }) => count > 0).length > 1 ||
  prices.some(({ count, rateBp }) => rateBp > 0 && count > 1);

/** For a back that is one unit short: what it would pay without each of the units that she logged. */
function withoutOneUnit({ key, backId, count, amount, records }, typed) {
  if (typed[`count:${backId}`] !== count - 1) return [];
  const units = records.filter((record) => record.count > 0);
  const worths = new Set(units.map((record) => Math.round(record.amount / record.count)));
  return [...worths].map((worth) => ({ ...typed, [key]: amount - worth }));
}

/**
 * Her period priced again with each of the payslip's figures in place of her own. A quantity alone
 * doesn't say which hour or bottle is missing: the one that `fits` the amount paid is taken, and
 * with none the rows that had to be guessed at are `uncertain`.
 */
export function theirPayOf({ statement, reprice }, typed, extraLines, fits) {
  const backs = statement.lines.filter((line) => line.kind === "back");
  const counts = Object.fromEntries(backs.map(({ backId }) => [backId, typed[`count:${backId}`]]));
  const { minutes, days, sales, rate } = typed;
  const typedLines = statement.lines.filter(({ key }) => key in typed);

  function priced(quantities, amounts) {
    const changes = { minutes, days, sales, rate, counts, quantities, amounts, extraLines };
    const pay = reprice(changes);
    if (typedLines.every(({ key }) => pay.lines.some((line) => line.key === key))) {
      return { changes, pay };
    }
    // At a new rate that another line already has, the two merge and lose a typed amount.
    const apart = { ...changes, rate: statement.rate };
    return { changes: apart, pay: reprice(apart) };
  }

  const splits = timeSplits(statement, typed);
  const uneven = backs.filter(
    (line) =>
      !(line.key in typed) &&
      counts[line.backId] > 0 &&
      counts[line.backId] !== line.count &&
      hasUnevenUnits(line),
  );
  const guessed = [...(splits.length > 1 ? ["timePay"] : []), ...uneven.map(({ key }) => key)];
  const likeliest = priced(splits[0], typed);
  // With two things to guess at, round figures would fit by chance.
  const otherWays = () => [
    ...splits.slice(1).map((quantities) => priced(quantities, typed)),
    ...uneven.flatMap((line) => withoutOneUnit(line, typed)).map((it) => priced(splits[0], it)),
  ];
  const ways = [likeliest, ...(guessed.length === 1 ? otherWays() : [])];
  const fitting = ways.find(({ pay }) => fits(pay));
  const { changes, pay } = fitting ?? likeliest;

  return {
    pay,
    uncertain: fitting ? [] : guessed,
    /** The same without the payslip's yen for `key`, and with `moreGross` yen of other pay. */
    without: (key, moreGross) =>
      reprice({
        ...changes,
        amounts: { ...changes.amounts, [key]: null },
        extraLines: [...extraLines, { label: "", kind: "earning", yen: moreGross }],
      }),
  };
}
