import { sql } from "drizzle-orm";
import {
  customType,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

// Dates and moments are text, and money is whole yen. A column added here needs a migration
// (`npm run db:generate`), a place in domain/backup/records.js and a value in upgrades.js.

const json = (name) => text(name, { mode: "json" }).notNull();
const flag = (name) => integer(name, { mode: "boolean" }).notNull();
// Drizzle's own blob needs Node's Buffer.
const bytes = customType({ dataType: () => "blob" });

const record = (columns) => ({
  id: text("id").primaryKey(),
  ...columns,
  createdAt: text("created_at").notNull(),
  updatedAt: text("updated_at").notNull(),
});

const childOf = (name, parent) =>
  text(name)
    .notNull()
    .references(() => parent.id, { onDelete: "cascade" });

export const settings = sqliteTable("settings", {
  id: text("id").primaryKey(),
  language: text("language").notNull(),
  dormantDays: integer("dormant_days").notNull(),
  ownName: text("own_name").notNull().default(""),
});

export const shops = sqliteTable(
  "shops",
  record({
    cutoffMinutes: integer("cutoff_minutes").notNull(),
    payslipLabels: json("payslip_labels").default([]),
  }),
);

export const termsVersions = sqliteTable(
  "terms_versions",
  record({
    shopId: childOf("shop_id", shops),
    startsOn: text("starts_on").notNull(),
    // Dated, so that a move to another shop leaves the old name on the old statements.
    name: text("name").notNull().default(""),
    address: text("address").notNull().default(""),
    paySystem: text("pay_system").notNull(),
    cycle: json("cycle"),
    payDays: json("pay_days").default([]),
    terms: json("terms"),
  }),
  (table) => [uniqueIndex("terms_versions_by_shop").on(table.shopId, table.startsOn)],
);

export const customers = sqliteTable(
  "customers",
  record({
    name: text("name").notNull(),
    reading: text("reading").notNull().default(""),
    draftsUseReading: flag("drafts_use_reading").default(false),
    birthday: text("birthday"),
    memo: text("memo").notNull(),
    deleted: flag("deleted"),
    // Both are derived, so that the list never reads her whole history.
    searchText: text("search_text").notNull(),
    lastVisitOn: text("last_visit_on"),
  }),
  (table) => [
    index("customers_by_last_visit").on(table.deleted, table.lastVisitOn),
    index("customers_by_birthday").on(table.birthday),
    index("customers_by_name").on(table.name),
  ],
);

export const shifts = sqliteTable(
  "shifts",
  record({
    shopId: childOf("shop_id", shops),
    businessDate: text("business_date").notNull(),
    start: text("started_at").notNull(),
    end: text("ended_at"),
    breakMinutes: integer("break_minutes").notNull(),
    standbyMinutes: integer("standby_minutes").notNull(),
    standbySince: text("standby_since"),
    rate: integer("rate"),
    uses: json("uses"),
    totals: text("totals", { mode: "json" }),
  }),
  (table) => [
    index("shifts_by_shop").on(table.shopId, table.businessDate),
    index("shifts_by_date").on(table.businessDate),
    uniqueIndex("one_open_shift")
      .on(sql`(ended_at is null)`)
      .where(sql`ended_at is null`),
  ],
);

export const visits = sqliteTable(
  "visits",
  record({
    shiftId: childOf("shift_id", shifts),
    customerId: text("customer_id").references(() => customers.id),
    designation: text("designation").notNull(),
    douhan: flag("douhan"),
    drinks: integer("drinks").notNull(),
    sales: integer("sales").notNull(),
    items: json("items"),
    priceIds: json("price_ids").default({}),
    at: text("at").notNull(),
    note: text("note").notNull(),
  }),
  (table) => [
    index("visits_by_shift").on(table.shiftId),
    // With the sales, a regular's totals are read from the index alone.
    index("visits_by_customer").on(table.customerId, table.sales),
  ],
);

export const entries = sqliteTable(
  "entries",
  record({
    shopId: childOf("shop_id", shops),
    date: text("date").notNull(),
    kind: text("kind").notNull(),
    label: text("label").notNull(),
    yen: integer("yen"),
    shiftId: text("shift_id").references(() => shifts.id, { onDelete: "cascade" }),
    fineId: text("fine_id"),
    minutes: integer("minutes").notNull().default(0),
  }),
  (table) => [
    index("entries_by_shop").on(table.shopId, table.date),
    index("entries_by_shift").on(table.shiftId),
  ],
);

export const payslips = sqliteTable(
  "payslips",
  record({
    shopId: childOf("shop_id", shops),
    periodStart: text("period_start").notNull(),
    periodEnd: text("period_end").notNull(),
    payments: json("payments").default([]),
    repays: json("repays").default([]),
    accepted: integer("accepted"),
    skipped: flag("skipped").default(false),
    takesCarry: flag("takes_carry").default(true),
    actualWithheld: integer("actual_withheld"),
    figures: json("figures"),
    extraLines: json("extra_lines"),
  }),
  (table) => [uniqueIndex("payslips_by_shop").on(table.shopId, table.periodStart)],
);

export const drafts = sqliteTable(
  "drafts",
  record({
    customerId: childOf("customer_id", customers),
    template: text("template").notNull(),
    text: text("text").notNull(),
  }),
  (table) => [uniqueIndex("drafts_by_customer").on(table.customerId, table.template)],
);

/**
 * Each closed period's amount due and payments, so that what is owed never prices ten years. It is
 * in no backup: ledgerTriggers.js deletes a row when anything that it came from changes.
 */
export const ledgerRows = sqliteTable(
  "ledger_rows",
  {
    shopId: childOf("shop_id", shops),
    until: text("until").notNull(),
    readsFrom: text("reads_from").notNull(),
    appVersion: text("app_version").notNull(),
    // Random, so that the sum over a shop changes whenever a row comes or goes.
    stamp: integer("stamp").notNull(),
    entry: text("entry").notNull(),
  },
  (table) => [uniqueIndex("ledger_rows_by_shop").on(table.shopId, table.until)],
);

/** What was on the phone before a restore. It is written in the restore's own transaction. */
export const safetyCopies = sqliteTable("safety_copies", {
  id: integer("id").primaryKey(),
  savedAt: text("saved_at").notNull(),
  format: integer("format").notNull().default(1),
  summary: text("summary", { mode: "json" }),
  payload: bytes("payload").notNull(),
});

/** Counts writes, so that sync knows whether there is anything new. */
export const revision = sqliteTable("revision", {
  id: integer("id").primaryKey(),
  value: integer("value").notNull(),
});
