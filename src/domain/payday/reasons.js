import { sumOf } from "../lists.js";
import { differenceBeforeTax, explainDifference } from "../pay/index.js";
import { laterPayments } from "./payments.js";
import { settlementsFor } from "./settling.js";

/** Names the figure that she seems to have typed, or the shop to have paid, for the one due. */
function mixUpIn({ account, statement, payslip }) {
  const { state, received, difference, carried } = account;
  if (state !== "over") return null;
  if (difference === carried) return "isCarry";
  if (statement.advances > 0 && received === statement.net) return "isBeforeAdvances";
  return received === statement.gross || received === payslip.figures.gross ? "isGross" : null;
}

/**
 * What may lie behind a period's open difference: earlier shortfalls that it equals, a mix-up, and
 * guesses. `explanations` is null where guessing makes no sense.
 */
export function reasonsFor(view) {
  const { input, account, owing, payslip, paidAlong } = view;
  const { figures, extraLines, actualWithheld: withheld } = payslip;
  // The statement knows nothing of what was carried over or repaid.
  const paid = account.due + account.difference;
  const settlements = settlementsFor(account, owing);
  const extra = (kind) => sumOf(extraLines, (line) => (line.kind === kind ? line.yen : 0));
  // Pay that only the payslip has moves its tax and tiers too, which no guess allows for.
  const needsGuess =
    settlements.length + paidAlong.length + extra("earning") === 0 && account.paid > 0;
  // A slip of the shop's is in what it first paid. Fitted to a part repayment, a cause is chance.
  const firstPaid = paid - sumOf(laterPayments(payslip), ({ yen }) => yen);
  const toExplain = firstPaid + extra("deduction");
  const explanations = needsGuess
    ? explainDifference(input, toExplain, { figures, withheld })
    : null;
  // Two causes together fit a round amount by chance too often to lead with.
  const likeliest = explanations?.find(({ causes }) => causes.length === 1);
  const isWhole = withheld === null && toExplain === paid + account.repaid;
  return {
    settlements,
    mixUp: mixUpIn(view),
    explanations,
    explained: toExplain - account.due,
    beforeTax:
      likeliest && isWhole
        ? likeliest.beforeTax
        : differenceBeforeTax(input, paid + account.repaid, withheld),
  };
}
