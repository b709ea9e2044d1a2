export default {
  statement: {
    lines: {
      time: "Hourly pay",
      dayPay: "Daily pay",
      standby: "Standby pay",
      split: "Sales split",
      commission: "Commission",
      withholding: "Withholding (estimate)",
      ownPrices: "{{times}}, some at their own price",
      outdone: "Would be {{amount}}, but only the higher is paid",
    },
    slide: {
      title: "Slide rate reached",
      thisPeriod: "{{name}}: {{measure}}",
      lastPeriod: "{{name}} last period: {{measure}}",
      base: "below the first tier",
      tier: "tier from {{min}}",
    },
    howWorkedOut: "How it adds up",
    behind: "The records behind it",
    lineGone: "This line is no longer on the statement",
    roundedOff: "Rounding each shift down to {{unit}} min cost you {{time}}, worth {{amount}}.",
  },
  tiers: {
    title: "Next tier",
    slide: "{{gap}} to go for a rate of {{rate}}",
    share: "{{gap}} to go for a share of {{rate}}",
    back: "{{name}}: {{gap}} to go for {{rate}} each",
    adds: "Reaching it adds {{amount}} to this period's gross.",
    nextPeriod: "Reaching it sets next period's rate.",
  },
};
