export default {
  report: {
    open: "Show the shop",
    hint: "This text has no customer names, memos or notes.",
    heading: "[{{title}}]",
    mark: " ({{text}})",
    statement: "Statement from my records",
    differences: "Against the payslip",
    differs: "{{title}}: mine {{mine}}, payslip {{theirs}} ({{difference}})",
    onlyOnPayslip: "Only on the payslip: {{label}} {{amount}}",
    enteredLate: "entered later",
    changedLate: "changed later",
    lateVisits: "{{count}} visits entered or changed later",
    lateVisits_one: "{{count}} visit entered or changed later",
    footer: "Worked out from my own records. The tax is an estimate.",
  },
};
