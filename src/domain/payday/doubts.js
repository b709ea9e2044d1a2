/** A night that is paid on the night still runs while she is clocked in. */
const isTypedOnShift = ({ statement, period, today, payslip: { payments } }) =>
  statement.provisional && today <= period.end && payments.length === 1 && !payments[0].isEarly;

/** Whether she has yet to say what an amount that she typed into a running period is for. */
export const isAmountInDoubt = (view) => view.account.isInDoubt || isTypedOnShift(view);

/** The earlier period that the amount may make up: one that is owed just that, or else the latest. */
export function owingMeant({ account: { received, period }, owing }) {
  const earlier = owing.filter((each) => received > 0 && each.period.end < period.start);
  return earlier.findLast(({ owed }) => owed === received) ?? earlier.at(-1) ?? null;
}

/** Whether that amount is so likely another period's that a verdict on it would mislead. */
export function isLikelyMisplaced(view) {
  const { account, input, otherMeant, period, today } = view;
  if (period.end < today) return account.isMisplaced;
  return (
    isAmountInDoubt(view) &&
    (otherMeant?.hasRecords ||
      input.shifts.length === 0 ||
      owingMeant(view)?.owed === account.received)
  );
}
