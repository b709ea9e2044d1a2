// The shapes that the pay engine takes and gives. Comments only: docs/pay-rules.md has the rules.
//
// Money is whole yen and a `rateBp` is basis points (35% is 3500). A date is `2027-06-03`, a moment
// is `2027-06-03T20:00+09:00`, and a clock is minutes from the business date's midnight (25:30 is
// 1530). A measure is a key of MEASURES, or `count:<backId>`.

/**
 * Any key may be left out; `completeTerms` fills in the defaults. TERM_CHOICES lists each choice.
 * @typedef {object} Terms
 * @property {TimeTerms} time
 * @property {{ tiers: { min, rateBp }[], threshold, combine, tierBy }} share Pay as a part of sales.
 * @property {"all" | "mainOnly"} salesCounted
 * @property {Back[]} backs
 * @property {{ id, label, kind, yen, rateBp }[]} deductions
 * @property {{ method: "A" | "B" | "C", rateBp }} withholding
 * @property {?{ every, points }} salesPoints
 * @property {"timeAndBacks" | "time"} ratioPay The pay that a ratio measures.
 * @property {{ id, label, effect, by, of, tiers: { min, yen, rateBp }[] }[]} adjustments
 * @property {{ id, label, yen, rateBp, perMinutes }[]} fines
 */

/**
 * @typedef {object} TimeTerms
 * @property {"hour" | "day" | "period"} paidBy
 * @property {number} baseRate
 * @property {number} roundingMinutes
 * @property {{ min, rate }[]} tiers The slide.
 * @property {string} slideBy A measure.
 * @property {"thisPeriod" | "lastPeriod"} slideFrom
 * @property {?number} guaranteedRate
 * @property {?number} standbyRate
 * @property {?number} paidFrom A clock.
 * @property {boolean} roundClock
 * @property {?{ minutes, until, rate, waivedBy: string[] }} early
 * @property {?{ every, add }} step
 * @property {?string} guaranteeUntil A date.
 */

/**
 * @typedef {object} Back
 * @property {string} id `main`, `inStore`, `douhan`, `drink` or one of the shop's own.
 * @property {string} label
 * @property {number} yen
 * @property {number} rateBp
 * @property {{ min, yen, rateBp }[]} tiers A null figure stays the back's own.
 * @property {number} points
 * @property {?string} tierBy A measure, or null for its own count.
 * @property {{ id, label, yen, rateBp, until }[]} prices
 * @property {?number} pointsEvery
 * @property {boolean} outsideSales
 * @property {boolean} paidNightly
 */

/**
 * @typedef {object} Input
 * @property {{ start, end }} period Both dates are in it.
 * @property {Terms} terms
 * @property {Shift[]} shifts
 * @property {{ id, date, kind, label, yen, fineId, minutes }[]} entries With a `fineId`, `yen` may be null.
 * @property {Shift[]} previousShifts Read only for a slide from the last period.
 *
 * @typedef {object} Shift
 * @property {string} id
 * @property {string} businessDate
 * @property {string} start
 * @property {?string} end Null while she is clocked in.
 * @property {number} breakMinutes
 * @property {number} standbyMinutes
 * @property {?number} rate This shift's own.
 * @property {{ deductionId, yen }[]} uses
 * @property {{ id, at, designation, douhan, drinks, sales, priceIds, items: Item[] }[]} visits
 * @property {?{ sales, items: Item[] }} totals The part of the night that no visit holds.
 *
 * @typedef {{ backId, quantity, amount, priceId, cost, yen }} Item
 */

/**
 * A period's records, counted once.
 * @typedef {object} Facts
 * @property {{ record, id, date, workedMinutes, paidTime, standby, rate, visits, tally }[]} shifts
 * @property {number} shiftCount
 * @property {{ sales, counts: number[], amounts: number[] }} tally By slot: see slots.js.
 * @property {{ daysWorked, paidMinutes, at: function }} sheet `at(rate)` prices the time.
 * @property {Map<string, { yen, amount, uses }>} uses By fee.
 * @property {object[]} entries
 * @property {string} lastDay
 * @property {number} calendarDays
 * @property {?number} lastPeriodMeasure The slide's, if it comes from the last period.
 * @property {?number} rateOverride In place of the last day's rate.
 * @property {?Object<string, number>} assumed Values in place of some measures'.
 */

/**
 * An entry of EARNINGS or DEDUCTIONS.
 * @typedef {object} Rule
 * @property {string} total The statement's figure that its lines are part of.
 * @property {1 | -1} sign
 * @property {(work: Work) => object[]} lines Its formula: lines with a `kind`, `key` and `amount`.
 * @property {(line: Line, report: object) => Share[]} records
 *
 * Facts as they are priced. A rule reads the `totals` and `priced` lines of those before it.
 * @typedef {{ rules, facts, measure: function, rate, slide, priced, totals, losers, amounts }} Work
 */

/**
 * It also carries the figures that produced it, which differ by `kind`.
 * @typedef {object} Line
 * @property {string} kind
 * @property {string} key Unique in its statement, such as `time`, `back:drink` or `entry:<id>`.
 * @property {string} total
 * @property {1 | -1} sign Whether `amount` adds to what is due or comes off it.
 * @property {number} amount
 * @property {number} [wouldPay] On the losing side of "whichever is higher", where `amount` is 0.
 * @property {Share[]} records Their amounts add up to the line's.
 *
 * @typedef {object} Share
 * @property {"shift" | "visit" | "totals" | "entry" | "day"} type
 * @property {string} id The record's own: its shift's for `totals`, and the date for `day`.
 * @property {string} date
 * @property {number} amount
 */

/**
 * @typedef {object} Statement
 * @property {number} daysWorked
 * @property {number} calendarDays
 * @property {number} paidMinutes
 * @property {number} sales
 * @property {number} points
 * @property {number} payRatio
 * @property {string} paidBy
 * @property {number} rate That of the period's last day.
 * @property {?{ by, from, value, min, steps, step, rate }} slide
 * @property {?{ rate, inPlaceOf, until }} guarantee Where it lifts the rate.
 * @property {number} timePay
 * @property {number} salesPay
 * @property {number} backPay
 * @property {number} adjustmentPay Signed.
 * @property {number} bonusPay
 * @property {number} gross
 * @property {number} deductionTotal
 * @property {{ A, B, C }} estimates
 * @property {number} withheld
 * @property {number} net
 * @property {?number} netPerHour
 * @property {number} advances
 * @property {number} due
 * @property {boolean} provisional A shift is still open.
 * @property {Line[]} lines
 * @property {{ date, gross }[]} days
 *
 * @example
 * buildStatement({
 *   period: { start: "2027-06-01", end: "2027-06-15" },
 *   terms: { time: { baseRate: 3000 }, backs: [{ id: "bottle", label: "ボトル", rateBp: 1000 }] },
 *   shifts: [{
 *     id: "s", businessDate: "2027-06-01",
 *     start: "2027-06-01T20:00+09:00", end: "2027-06-02T01:00+09:00",
 *     visits: [{ id: "v", sales: 80000, items: [{ backId: "bottle", amount: 33330 }] }],
 *   }],
 * });
 * // { timePay: 15000, backPay: 3333, gross: 18333, withheld: 1871, due: 16462, …, lines: [
 * //   { kind: "time", sign: 1, quantity: 300, rate: 3000, amount: 15000,
 * //     records: [{ type: "shift", id: "s", quantity: 300, amount: 15000 }] },
 * //   { kind: "back", sign: 1, count: 1, base: 33330, rateBp: 1000, amount: 3333,
 * //     records: [{ type: "visit", id: "v", base: 33330, amount: 3333 }] },
 * //   { kind: "withholding", sign: -1, base: 18333, rateBp: 1021, amount: 1871,
 * //     records: [{ type: "day", id: "2027-06-01", base: 18333, amount: 1871 }] },
 * // ] }
 */

/**
 * What a payslip has in place of her figures. Each is optional.
 * @typedef {object} Changes
 * @property {number} sales
 * @property {number} rate
 * @property {number} minutes
 * @property {number} days
 * @property {Object<string, number>} counts By back.
 * @property {Object<string, number>} quantities By a time line's key.
 * @property {Object<string, number>} amounts By a line's key or a rule's name.
 * @property {{ label, kind: "earning" | "deduction", yen }[]} extraLines
 */

/**
 * One way in which a shop may have come to another amount.
 * @typedef {object} Guess
 * @property {object} details What the cause says.
 * @property {() => object} [change] Facts in place of hers.
 * @property {Object<string, number>} [amounts] Yen in place of some lines'.
 * @property {number} [roundsTo] What is due is rounded down to this.
 * @property {string} [series] Shared by guesses that differ only in `size`: see explain/narrow.js.
 * @property {Guess} [unless] A simpler guess, which makes this one needless if it fits too.
 * @property {number} [chances] How many like it there were to choose from.
 *
 * @typedef {{ causes: { kind, alternatives }[], beforeTax: number }} Explanation
 */
