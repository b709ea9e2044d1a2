// She may write a customer's name into an entry's label ("田中さん 売掛"), or copy one from a
// payslip. So labels are taken out before anything is worded for others, unless she ticks them in.

/** The labels that she typed on these entries and payslips, each once. */
export const ownLabelsOf = (entries, payslips) => [
  ...new Set(
    [...entries, ...payslips.flatMap((payslip) => payslip.extraLines)]
      .map(({ label }) => label)
      .filter(Boolean),
  ),
];

/** A period's view with none of her own labels but the `ticked` ones. */
export function withLabels(ticked, { input, statement, payslip, ...view }) {
  const screened = (item) => (ticked.includes(item.label) ? item : { ...item, label: "" });
  return {
    ...view,
    input: { ...input, entries: input.entries.map(screened) },
    statement: {
      ...statement,
      lines: statement.lines.map((line) => (line.entryId ? screened(line) : line)),
    },
    payslip: { ...payslip, extraLines: payslip.extraLines.map(screened) },
  };
}
