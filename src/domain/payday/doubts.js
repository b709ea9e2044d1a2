/** Whether she has yet to say what an amount in a period that is still running is for. */
export const isAmountInDoubt = ({ account, payslip: { payments } }) =>
  account.isRunning && payments.length === 1 && !payments[0].isEarly;

/** Whether that amount is so likely another period's that a verdict on it would mislead. */
export const isLikelyMisplaced = (view) =>
  isAmountInDoubt(view) && (view.otherMeant?.hasRecords || view.input.shifts.length === 0);
