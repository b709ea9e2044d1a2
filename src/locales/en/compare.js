export default {
  compare: {
    open: "Line by line",
    hint: "Type any figures from your payslip. Leave the rest blank.",
    mine: "Yours: {{figure}}",
    payslip: "Payslip",
    onPayslip: "{{title}} on the payslip",
    matches: "Matches",
    differs: "Payslip {{difference}}",
    countOf: "{{name}} count",
    rows: {
      hours: "Hours",
      days: "Days worked",
      rate: "Rate",
      sales: "Sales",
      gross: "Gross",
      withheld: "Tax withheld",
      advances: "Advances",
    },
    extraLines: "Only on the payslip",
    extraLine: "Payslip line {{number}}",
    addLine: "Add a line",
    kinds: {
      deduction: "Taken off",
      earning: "Added",
    },
    unexplained: "Still unexplained",
  },
};
