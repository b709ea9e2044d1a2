/** Whether she has yet to say what an amount in a period that is still running is for. */
export const isAmountInDoubt = ({ account, payslip: { payments } }) =>
  account.isRunning && payments.length === 1 && !payments[0].isEarly;

/** Whether that amount is so likely another period's that a verdict on it would mislead. */
export const isLikelyMisplaced = (view) =>
  isAmountInDoubt(view) && (view.otherMeant?.hasRecords || view.input.shifts.length === 0);

/** Names the figure that she seems to have typed, or the shop to have paid, for the one due. */
export function mixUpIn({ account, statement, payslip }) {
  const { state, received, difference, carried } = account;
  if (state !== "over" && state !== "short") return null;
  if (difference === carried) return "isCarry";
  if (statement.advances > 0 && received === statement.net) return "isBeforeAdvances";
  const isGross = received === statement.gross || received === payslip.figures.gross;
  return isGross && state === "over" ? "isGross" : null;
}

/** What she was paid as the statement alone would count it, with nothing carried or repaid. */
export const amountToExplain = ({ due, difference }) => due + difference;
