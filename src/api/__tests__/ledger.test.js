import { restoreFile } from "../../../test/backups";
import { backupOf, RECOVERY_CODE, recordsOf, workingLife } from "../../../test/history";
import { addShift, addShop, addVisit, newPhone, setNow } from "../../../test/phone";
import { seeded } from "../../../test/random";
import { shopInput } from "../../../test/shops";
import { device } from "../../../test/standIns/device";
import { entryApi } from "../../../test/singleRecords";
import { database, readRevision } from "../../db/database";
import { addDays } from "../../domain/calendar";
import { buildStatement } from "../../domain/pay";
import { Refusal } from "../../domain/errors";
import { newId } from "../../services/random";
import { payApi } from "../payApi";
import { entryOf, readLedger } from "../records/ledger";
import { readRecordedPeriods } from "../records/periodInputs";
import { readShop } from "../records/shops";
import { termsApi } from "../termsApi";

const ALL_TIME = { start: "2000-01-01", end: "2099-12-31" };
const run = (sql, ...params) => database.write(() => device.sqlite.run(sql, params));
const rowCount = () => device.sqlite.exec("select count(*) from ledger_rows")[0].values[0][0];

const expectFresh = (shopId) =>
  database.read(async (db) => {
    const shop = await readShop(db, shopId);
    const priced = (await readRecordedPeriods(db, shop, ALL_TIME)).map((found) =>
      entryOf(shop, found, buildStatement(found.input)),
    );
    expect(await readLedger(db, shop)).toEqual(priced);
  });

async function restoreLife(shiftCount) {
  const life = workingLife({ lastDate: "2027-06-30", shiftCount, customerCount: 3 });
  await restoreFile(await backupOf(recordsOf(life)), RECOVERY_CODE);
}

beforeEach(async () => {
  setNow("2027-07-12T12:00");
  await newPhone();
});

test.each([1, 2, 3])("whatever changes, the ledger equals her records (walk %i)", async (seed) => {
  const random = seeded(seed);
  const randomDate = () => addDays("2027-04-20", random.int(0, 80));
  const randomShop = () => ({
    paySystem: "slide",
    cycle: random.pick([
      { type: "weekly", anchor: random.int(0, 6) },
      { type: "twiceMonthly", anchor: null },
      { type: "daily", anchor: null },
    ]),
    terms: {
      time: {
        baseRate: random.int(20, 40) * 100,
        slideFrom: random.pick(["lastPeriod", "lastPeriod", "thisPeriod"]),
        tiers: [{ min: 50_000, rate: 5000 }],
      },
    },
  });
  const shopId = await addShop(randomShop());
  const anyOf = (table, column = "id") =>
    random.pick(
      device.sqlite.exec(`select ${column} from ${table} order by rowid`)[0]?.values ?? [[null]],
    )[0];
  const work = async () =>
    addVisit({ shiftId: (await addShift(shopId, randomDate())).id }, { sales: 60_000 });

  // Plain SQL stands for any write, even one that the app doesn't have yet.
  const steps = [
    work,
    work,
    work,
    () => run("update visits set sales = ? where id = ?", random.int(0, 99_999), anyOf("visits")),
    () => run("update visits set shift_id = ? where id = ?", anyOf("shifts"), anyOf("visits")),
    () => run("delete from visits where id = ?", anyOf("visits")),
    () => run("update shifts set business_date = ? where id = ?", randomDate(), anyOf("shifts")),
    () => run("delete from shifts where id = ?", anyOf("shifts")),
    () => run("update entries set date = ? where id = ?", randomDate(), anyOf("entries")),
    () => run("delete from entries where id = ?", anyOf("entries")),
    () =>
      entryApi.save({
        id: newId(),
        shopId,
        date: randomDate(),
        kind: "advance",
        label: "",
        yen: 9000,
      }),
    () => payApi.savePayslip(shopId, randomDate(), { actualPaid: random.pick([0, 9000]) }),
    () => run("delete from payslips where id = ?", anyOf("payslips")),
    async () => {
      const startsOn = anyOf("terms_versions", "starts_on");
      const { period } = await payApi.statement(shopId, randomDate());
      await termsApi.save(shopId, startsOn, shopInput(randomShop()), period.start);
    },
    () =>
      run(
        "delete from terms_versions where id = ? and starts_on > '2000-01-01'",
        anyOf("terms_versions"),
      ),
    () => setNow(`${addDays("2027-06-20", random.int(0, 40))}T12:00`),
  ];
  let mostRows = 0;
  for (let step = 0; step < 200; step++) {
    try {
      await random.pick(steps)();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    if (random.chance(0.7)) await expectFresh(shopId);
    mostRows = Math.max(mostRows, rowCount());
  }
  expect(mostRows).toBeGreaterThan(4);
});

test("a long history takes as many queries as a short one, and reading it is no change", async () => {
  const queriesFor = async (shiftCount) => {
    await restoreLife(shiftCount);
    const revision = await database.read(readRevision);
    await expectFresh("shop");
    await expectFresh("shop");
    await run("select 1");
    device.queries = 0;
    await payApi.opening("shop");
    const count = device.queries;
    expect(await database.read(readRevision)).toBe(revision);
    expect(count).toBeGreaterThan(0);
    return count;
  };
  expect(await queriesFor(300)).toBe(await queriesFor(20));
});

test("rows from another version of the app are worked out again", async () => {
  await restoreLife(60);
  await expectFresh("shop");
  await run("update ledger_rows set app_version = '0.0.0', entry = json_set(entry, '$[2][2]', 1)");
  await expectFresh("shop");
  await expectFresh("shop");
});

test("she can read her pay on a full disk", async () => {
  await restoreLife(60);
  run(`create trigger full before insert on ledger_rows
    begin select raise(fail, 'database or disk is full'); end`);
  await expectFresh("shop");
  expect(rowCount()).toBe(0);
});
