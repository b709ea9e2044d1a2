import { z } from "zod";
import { EARLIEST_DATE } from "../../constants/limits.js";
import { birthday } from "../customers/index.js";
import { draftSchema } from "../drafts/index.js";
import { date, id, label, longText, moment, stored } from "../input/stored.js";
import { compareText, groupBy } from "../lists.js";
import { paymentFields } from "../payday/schema.js";
import { payslipFields, payslipLabelsSchema } from "../payslip/schema.js";
import { settingsSchema } from "../settings.js";
import { entryFields, shiftFields } from "../shifts/schema.js";
import { checkLength } from "../shifts/times.js";
import { visitFields } from "../shifts/visitSchema.js";
import { shopSchema } from "../shop/schema.js";
import { keepsDates } from "../shop/versions.js";

const record = (fields) => z.object({ id, ...fields, createdAt: moment, updatedAt: moment });
const { cutoffMinutes, ...versionFields } = shopSchema(stored).shape;

/** What a backup holds of each table. Parents come before their children. */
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
    start: moment,
    end: moment.nullable(),
    standbySince: moment.nullable(),
  }),
  visits: record({ ...visitFields(stored), shiftId: id, at: moment }),
  entries: record(entryFields(stored)),
  payslips: record({
    shopId: id,
    periodStart: date,
    periodEnd: date,
    ...paymentFields(stored),
    ...payslipFields(stored),
  }),
  drafts: record(draftSchema.shape),
};

const PARENTS = { shopId: "shops", shiftId: "shifts", customerId: "customers" };

function expect(holds, what) {
  if (!holds) throw new Error(what);
}

/** The checks that span records. Throws on the first that fails. */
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

  const versions = groupBy(
    [...records.termsVersions].sort((a, b) => compareText(a.startsOn, b.startsOn)),
    (version) => version.shopId,
  );
  expect(records.shops.length > 0, "there is no shop");
  expect(
    records.shops.every((shop) => versions.get(shop.id)?.[0].startsOn === EARLIEST_DATE),
    "a shop has no first terms",
  );
  expect(
    records.payslips.every((payslip) => keepsDates(versions.get(payslip.shopId), payslip)),
    "a payslip is for no period",
  );
  expect(records.shifts.filter((shift) => !shift.end).length <= 1, "two shifts are open");
  records.shifts.forEach(checkLength);
}

export const countsOf = ({ shifts, visits, customers }) => ({
  shifts: shifts.length,
  visits: visits.length,
  customers: customers.filter((customer) => !customer.deleted).length,
});
