import { readFileSync } from "node:fs";
import { join } from "node:path";
import { openDatabaseAsync } from "expo-sqlite";
import { herRows, restoreFile } from "../../../test/backups";
import { RECOVERY_CODE } from "../../../test/history";
import { addShift, addShop, allRows, newPhone, refusal, setNow } from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { restoreApi } from "../../api/backup/restoreApi";
import { payApi } from "../../api/payApi";
import { settingsApi } from "../../api/settingsApi";
import { database } from "../database";
import { migrate } from "../migrate";

// These files stand for what is on her phone. They are never made again.
const fixture = (name) => readFileSync(join(__dirname, "../../../test/fixtures", name));

beforeEach(() => setNow("2027-07-01T12:00"));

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

describe("four shops saved by 0.1.1", () => {
  const openDatabase = () => newPhone(fixture("format-1-four-shops.db"));
  async function restoreBackup() {
    await newPhone();
    await restoreFile(fixture("format-1-four-shops.paynote"), RECOVERY_CODE);
  }

  test.each([
    ["database", openDatabase],
    ["backup", restoreBackup],
  ])("keep their periods, figures and verdicts from its %s", async (_, open) => {
    await open();
    // What 0.1.1 itself showed for each period.
    for (const shown of JSON.parse(fixture("format-1-four-shops.json"))) {
      const { shop, period, account } = await payApi.statement(shown.shopId, shown.period.start);
      const { due, state, difference } = account;
      expect({ shopId: shop.id, name: shop.name, period, due, status: state, difference }).toEqual(
        shown,
      );
    }
    expect((await payApi.statement("shop-1", "2027-04-01")).payslip).toMatchObject({
      payments: [{ date: null, yen: 68_305 }],
      actualWithheld: 4000,
      figures: { minutes: 600, "count:main": 2, "deduction:welfare": 1000 },
      extraLines: [{ label: "名刺代", kind: "deduction", yen: 300 }],
    });
    // March's advances above net were dealt with before she checked April.
    expect((await payApi.statement("shop-1", "2027-06-01")).account.carried).toBe(0);
    expect(await settingsApi.get()).toMatchObject({ language: "ja", dormantDays: 45 });
  });

  test("come to the same records either way", async () => {
    await openDatabase();
    const upgraded = herRows();
    await restoreBackup();
    expect(herRows()).toEqual(upgraded);
  });
});

test("a format-2 database and backup hold the same records, with the figures that 0.2.0 showed", async () => {
  const expectFigures = async () =>
    expect((await payApi.history("shop", 2027)).periods).toMatchObject(
      JSON.parse(fixture("format-2.json")),
    );
  setNow("2027-06-14T21:00");
  await newPhone(fixture("format-2.db"));
  await expectFigures();
  const rows = herRows();
  expect([rows.shifts.length, rows.visits.length, rows.terms_versions.length]).toEqual([34, 99, 2]);
  const [copy] = await restoreApi.safetyCopies();
  expect((await restoreApi.openSafetyCopy(copy.id)).records.shops).toHaveLength(1);

  await newPhone();
  await restoreFile(fixture("format-2.paynote"), RECOVERY_CODE);
  await expectFigures();
  expect(herRows()).toEqual(rows);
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
