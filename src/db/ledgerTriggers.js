// A row of ledger_rows goes as soon as anything that it was worked out from changes. SQLite does
// it, so that no write can forget to.

// A date is read by its own period and, under a slide from the last period, by the next.
const dropAt = (shopId, date) =>
  `delete from ledger_rows where reads_from <= ${date} and rowid in (
    select rowid from ledger_rows where shop_id = ${shopId} and until >= ${date}
    order by until limit 2);`;

const ofShift = (row, column) => `(select ${column} from shifts where id = ${row}.shift_id)`;

const DROPS = {
  shifts: (row) => dropAt(`${row}.shop_id`, `${row}.business_date`),
  visits: (row) => dropAt(ofShift(row, "shop_id"), ofShift(row, "business_date")),
  entries: (row) => dropAt(`${row}.shop_id`, `${row}.date`),
  payslips: (row) => dropAt(`${row}.shop_id`, `${row}.period_start`),
  // A version also decides where the period before it ends.
  terms_versions: (row) =>
    `delete from ledger_rows
      where shop_id = ${row}.shop_id and until >= date(${row}.starts_on, '-1 day');`,
};

const ROWS = { insert: ["new"], update: ["old", "new"], delete: ["old"] };

export const LEDGER_TRIGGERS = Object.entries(DROPS)
  .flatMap(([table, drop]) =>
    Object.entries(ROWS).map(
      ([event, rows]) =>
        `create trigger ledger_after_${table}_${event} after ${event} on ${table}
          begin ${rows.map(drop).join(" ")} end;`,
    ),
  )
  .join("\n");
