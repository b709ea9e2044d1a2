import { z } from "zod";
import { isDate } from "../calendar/index.js";
import { birthday } from "../customers/index.js";
import { draftSchema } from "../drafts/index.js";
import { check, id, label, longText, moment, stored } from "../input/stored.js";
import { paymentFields } from "../payday/schema.js";
import { payslipFields, payslipLabelsSchema } from "../payslip/schema.js";
import { settingsSchema } from "../settings.js";
import { entryFields, shiftFields } from "../shifts/schema.js";
import { visitFields } from "../shifts/visitSchema.js";
import { shopSchema } from "../shop/schema.js";

// A form refuses a date that can't be meant. A record may still hold one, from a wrong clock.
const date = z.string().refine(isDate, "notADate");
const record = (fields) => z.object({ id, ...fields, createdAt: moment, updatedAt: moment });
const { cutoffMinutes, ...versionFields } = shopSchema(stored).shape;

/**
 * What a row of each table may hold: the one check of every write and every restore, so whatever
 * is saved can be restored. Parents come before their children.
 */
export const RECORDS = {
  settings: settingsSchema(stored).extend({ id }),
  shops: record({ cutoffMinutes, payslipLabels: payslipLabelsSchema }),
  termsVersions: record({ shopId: id, startsOn: date, ...versionFields }),
  customers: record({
    name: label,
    reading: label,
    draftsUseReading: z.boolean(),
    birthday,
    memo: longText,
    deleted: z.boolean(),
  }),
  shifts: record({
    ...shiftFields(stored),
    businessDate: date,
    start: moment,
    end: moment.nullable(),
    standbySince: moment.nullable(),
  }),
  visits: record({ ...visitFields(stored), shiftId: id, at: moment }),
  entries: record({ ...entryFields(stored), date }),
  payslips: record({
    shopId: id,
    periodStart: date,
    periodEnd: date,
    ...paymentFields(stored),
    ...payslipFields(stored),
  }),
  drafts: record(draftSchema.shape),
};

const PARTS = Object.fromEntries(
  Object.entries(RECORDS).map(([table, schema]) => [table, schema.partial()]),
);

/** `values` as a restore would give them back. A column that no backup holds passes as it is. */
export function checkValues(table, values) {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  const checked = check(PARTS[table], values);
  return Object.fromEntries(
    given.map(([key, value]) => [key, key in checked ? checked[key] : value]),
  );
}

const PARENTS = { shopId: "shops", shiftId: "shifts", customerId: "customers" };

function expect(holds, what) {
  if (!holds) throw new Error(what);
}

/**
 * The checks that span records. They ask no more than the database asks of a write: a stricter
 * rule here would refuse a whole backup for something that she was allowed to save.
 */
export function checkTogether(records) {
  const ids = {};
  for (const [table, rows] of Object.entries(records)) {
    ids[table] = new Set(rows.map((row) => row.id));
    expect(ids[table].size === rows.length, `${table} repeat an id`);
    for (const [key, parent] of Object.entries(PARENTS)) {
      const linked = rows.every((row) => !row[key] || ids[parent].has(row[key]));
      expect(linked, `${table} name missing ${parent}`);
    }
  }
  const withTerms = new Set(records.termsVersions.map((version) => version.shopId));
  expect(withTerms.size > 0 && withTerms.size === ids.shops.size, "a shop has no terms");
  expect(records.shifts.filter((shift) => !shift.end).length <= 1, "two shifts are open");
}
