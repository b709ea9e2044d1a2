export default {
  versions: {
    title: "Terms history",
    hint: "Each period is worked out with the terms of its time. To add a raise, edit the terms in force.",
    inForce: "In force",
    waiting: "Already entered, from {{date}}:",
    openWaiting: "Open those terms",
    first: "The first terms",
    changes: {
      added: "Added {{title}}: {{now}}",
      removed: "Removed {{title}}",
      renamed: "{{old}} → {{title}}",
      changed: "{{title}}: {{was}} → {{now}}",
      none: "The same as the terms before",
    },
    questions: {
      scope: "From when?",
      start: "When does this change start?",
      payslip: "What about this payslip?",
    },
    scopes: {
      thisPeriod: "From this period",
      nextPeriod: "From the next period",
      correction: "Correct a mistake",
      always: "It has always been so",
      another: "From another period",
    },
    scopeHints: {
      thisPeriod: "Earlier statements stay as they are.",
      nextPeriod: "This statement and earlier ones stay as they are.",
      correction: "Every statement under these terms is worked out again.",
      always: "Statements under earlier terms are worked out again too.",
      another: "Any period, past or coming.",
    },
    cycleReaches: "The pay period is corrected under earlier terms too: {{span}}.",
    pickPeriod: "Choose the first period under the new terms.",
    startHere: "Start with this period",
    start: {
      why: "A change that you entered from {{date}} now falls inside the period {{period}}.",
      earlier: "That whole period has the change.",
      later: "The change waits for the period after.",
    },
    payslip: {
      why: "You entered {{what}} for {{period}}, which would no longer be a pay period.",
      figures: "payslip figures",
      keep: "Keep that period",
      keepHint: "It and earlier ones stay. The new pay period starts on {{date}}.",
      move: "Move it to {{period}}",
      joins:
        "It would be added to the one that you just moved there. The rate, and any payslip figure that only one of them has, would be erased.",
      clear: "Clear it",
      clearHint: "Its amounts and payslip figures are erased. Your shifts stay.",
    },
    review: {
      title: "Before this is saved",
      action: "Change the terms",
      repriced: "What is due changes in periods that you have checked:",
      earlierChecked_one: "{{count}} earlier checked period is worked out again too.",
      earlierChecked: "{{count}} earlier checked periods are worked out again too.",
      cutoff: "The new cutoff time applies at once, to whatever you log from now on.",
      replaced: "This replaces a change that you entered from {{date}}:",
      outranked: "From {{date}}, a change that you entered before still holds:",
    },
    losses: {
      removed: "Records in these periods use {{items}}, which would no longer be counted.",
      needsPrice: "{{items}} logged with no price would earn nothing until you add the price.",
      needsKind: "{{items}} logged with no kind or time that has a price would earn nothing.",
      priceRemoved: "What you logged at the price {{items}} would take its back's usual price.",
      onlyWhenUsed: "{{items}} would be charged only on nights where you log it.",
      ownPrices: "The amounts that you typed for {{items}} would give way to the rule's.",
    },
    adopted: "Setting corrected: {{span}}. Earlier periods are unchanged.",
    delete: "Delete these terms",
    deleteTitle: "Delete these terms?",
    deleteMessage:
      "What changed on {{date}} is undone, in later periods too. What this history lists under later dates stays.",
  },
  errors: {
    termsInOtherUnit:
      "Not saved. Other terms in those periods count this in another unit, such as by the day. Change them separately, from Terms history.",
    termsUnsettled:
      "Your records changed while you were choosing, so nothing was saved. Save again.",
  },
};
