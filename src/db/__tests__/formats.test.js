import { readFileSync } from "node:fs";
import { join } from "node:path";
import { openDatabaseAsync } from "expo-sqlite";
import { herRows, restoreFile } from "../../../test/backups";
import { RECOVERY_CODE } from "../../../test/history";
import { addShift, addShop, allRows, newPhone, refusal } from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { payApi } from "../../api/payApi";
import { database } from "../database";
import { migrate } from "../migrate";

// These two files stand for what is on her phone. They are never made again.
const fixture = (name) => readFileSync(join(__dirname, "../../../test/fixtures", name));

async function expectFormatOneRecords() {
  const counts = Object.fromEntries(
    Object.entries(herRows()).map(([table, rows]) => [table, rows.length]),
  );
  expect(counts).toMatchObject({
    settings: 1,
    shops: 1,
    terms_versions: 1,
    customers: 5,
    shifts: 6,
    visits: 60,
    entries: 1,
    payslips: 1,
    drafts: 1,
  });
  const { statement, payslip } = await payApi.statement("shop", "2027-05-31");
  expect([statement.due, payslip.actualPaid]).toEqual([312524, 200_000]);
}

test("a format-1 database opens whole", async () => {
  await newPhone(fixture("format-1.db"));
  await expectFormatOneRecords();
});

test("a format-1 backup restores whole", async () => {
  await newPhone();
  await restoreFile(fixture("format-1.paynote"), RECOVERY_CODE);
  await expectFormatOneRecords();
});

test("a database from a newer version is refused and left alone", async () => {
  await newPhone(fixture("format-1.db"));
  device.sqlite.exec("pragma user_version = 999");
  const before = allRows();
  await database.forget();
  await expect(database.open()).rejects.toEqual(refusal("databaseNewer"));
  expect(allRows()).toEqual(before);
});

test("a migration that fails part way leaves nothing behind", async () => {
  await newPhone();
  await addShift(await addShop(), "2027-06-01");
  const sqlite = await openDatabaseAsync();
  const version = await sqlite.getFirstAsync("pragma user_version");
  const before = allRows();

  const fails = () => sqlite.execAsync("delete from shifts; select no_such_column");
  const steps = [...Array(version.user_version), fails];
  await expect(migrate(sqlite, steps)).rejects.toThrow("no_such_column");
  expect([allRows(), await sqlite.getFirstAsync("pragma user_version")]).toEqual([before, version]);
});
