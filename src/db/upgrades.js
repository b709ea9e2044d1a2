import { payslipIn2, versionIn2 } from "../domain/backup/upgrades";
import { LEDGER_TRIGGERS } from "./ledgerTriggers";
import generated from "./migrations/migrations";

// A step speaks plain SQL, since schema.js describes only the latest version.

const { m0000, m0001 } = generated.migrations;

async function toVersion2(sqlite) {
  const versions = await sqlite.getAllAsync(
    "select v.id, v.terms, s.name from terms_versions v join shops s on s.id = v.shop_id",
  );
  const payslips = await sqlite.getAllAsync("select id, actual_paid, figures from payslips");
  await sqlite.execAsync(m0001);

  for (const row of versions) {
    const { name, terms } = versionIn2({ terms: JSON.parse(row.terms) }, row.name);
    await sqlite.runAsync("update terms_versions set name = ?, terms = ? where id = ?", [
      name,
      JSON.stringify(terms),
      row.id,
    ]);
  }
  for (const row of payslips) {
    const old = { actualPaid: row.actual_paid, figures: JSON.parse(row.figures) };
    const { payments, takesCarry, figures } = payslipIn2(old);
    await sqlite.runAsync(
      "update payslips set payments = ?, takes_carry = ?, figures = ? where id = ?",
      [JSON.stringify(payments), Number(takesCarry), JSON.stringify(figures), row.id],
    );
  }
  await sqlite.execAsync(LEDGER_TRIGGERS);
}

/** Step n takes the database from version n to n + 1. */
export const STEPS = [(sqlite) => sqlite.execAsync(m0000), toVersion2];
