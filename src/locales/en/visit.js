export default {
  visit: {
    add: "Add visit",
    edit: "Edit visit",
    deleteTitle: "Delete this visit?",
    customer: "Customer",
    customerPlaceholder: "Search or add a name",
    newCustomer: "{{name}} will be added to your customers.",
    noCustomer: "No name",
    designation: "Designation",
    designations: {
      main: "Main",
      inStore: "In-store",
      none: "No designation",
    },
    sales: "Sales",
    salesHint: "The table's subtotal, bottles included.",
    extraSets: "{{name}}, extra sets",
    priceOf: "{{name}}: total price",
    unknownItem: "Item not in these terms",
    time: "Time",
    note: "Note",
    oneMoreDrink: "One more drink for {{name}}",
    opensShift: "You aren't clocked in, so a shift will start at this visit's time.",
  },
  errors: {
    priceNeeded: "Enter the price: this back is a percentage of it.",
  },
};
