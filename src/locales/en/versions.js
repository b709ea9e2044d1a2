export default {
  versions: {
    title: "Terms history",
    hint: "Each period is worked out with the terms of its time. To add a raise, edit the terms in force.",
    inForce: "In force",
    editing: "These terms: {{span}}",
    fromWhen: "From when?",
    scopes: {
      thisPeriod: "From this period",
      nextPeriod: "From the next period",
      correction: "Correct a mistake",
    },
    scopeHints: {
      thisPeriod: "Earlier statements stay as they are.",
      nextPeriod: "This statement and earlier ones stay as they are.",
      correction: "Every statement under these terms is worked out again.",
    },
    cycleWaits: "The new pay period starts on {{date}}, after the last payslip you entered.",
    unpriced: "Records in these periods use {{items}}, which would no longer be counted.",
    delete: "Delete these terms",
    deleteTitle: "Delete these terms?",
    deleteMessage: "Their periods will be worked out with the terms before them.",
  },
  errors: {
    payslipsFixPeriods:
      "That would change the dates of a period whose payslip you have entered. Change it from a later period.",
  },
};
