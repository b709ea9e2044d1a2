import { differenceBeforeTax, explainDifference } from "../pay/index.js";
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
  const { input, account, owing, payslip } = view;
  const { figures, actualWithheld: withheld } = payslip;
  // The statement knows nothing of what was carried over or repaid.
  const paid = account.due + account.difference;
  const settlements = settlementsFor(account, owing);
  const needsGuess = settlements.length === 0 && account.paid > 0;
  const explanations = needsGuess ? explainDifference(input, paid, { figures, withheld }) : null;
  const likeliest = withheld === null && account.repaid === 0 ? explanations?.[0] : null;
  return {
    settlements,
    mixUp: mixUpIn(view),
    explanations,
    beforeTax: likeliest?.beforeTax ?? differenceBeforeTax(input, paid + account.repaid, withheld),
  };
}
