import { herRows, restoreFromCloud, turnSyncOn } from "../../../test/backups";
import { newPhone, setPro, shiftInput, switchTo, visitInput } from "../../../test/phone";
import { seeded } from "../../../test/random";
import { randomShop } from "../../../test/ruleSheets";
import { shopInput } from "../../../test/shops";
import { device } from "../../../test/standIns/device";
import { entryApi, shiftApi } from "../../../test/singleRecords";
import { addDays, dateOf, localMomentOf } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { syncApi } from "../backup/syncApi";
import { clockApi } from "../clockApi";
import { customerApi } from "../customerApi";
import { cutoffApi } from "../cutoffApi";
import { draftApi } from "../draftApi";
import { payApi } from "../payApi";
import { paymentApi } from "../paymentApi";
import { payslipApi } from "../payslipApi";
import { settingsApi } from "../settingsApi";
import { shopApi } from "../shopApi";
import { termsApi } from "../termsApi";
import { visitApi } from "../visitApi";

const [WALKS, STEPS, STEPS_A_BACKUP] = [6, 240, 80];
const MINUTE_MS = 60_000;
const CLOCKS = [
  "1970-01-01T00:10",
  "1999-12-31T22:00",
  "2099-12-31T23:00",
  "2100-06-01T20:00",
  "2027-06-03T20:00",
  "2027-06-30T20:00",
  "2028-02-29T04:30",
];
const TEXTS = [
  "田中",
  "ン",
  " padded ",
  "",
  "a\0b",
  "a\nb \"'\\",
  "👩‍👩‍👧",
  "half \ud83d",
  "\ufeffmark",
  "田中".repeat(50),
  "ン".repeat(10_000),
];
const AMOUNTS = [0, 1, 5000, 48_000, 99_999_999];

/** Her actions, with values at and past every limit. Most of the odd ones are refused. */
function actionsOf(random, clock) {
  const { int, pick, chance, id } = random;
  const anyOf = (table) =>
    pick(device.sqlite.exec(`select id from ${table} order by rowid`)[0]?.values ?? [["none"]])[0];
  const [shop, shift, visit, customer] = ["shops", "shifts", "visits", "customers"].map(
    (table) => () => anyOf(table),
  );
  const [text, yen] = [() => pick(TEXTS), () => pick(AMOUNTS)];
  const date = () => addDays(dateOf(localMomentOf(clock.time)), chance(0.5) ? 0 : int(-40, 3));
  const items = () => [{ backId: "drink", quantity: pick([0, 2, 999]), amount: yen() }];
  const visitOf = (more) =>
    visitInput({
      customerName: text(),
      note: text(),
      sales: yen(),
      drinks: pick([0, 2, 2, 999]),
      clock: int(0, 1439),
      ...more,
    });
  const shiftOf = (more) =>
    shiftInput(shop(), date(), pick(["20:00-01:00", "04:00-06:00"]), {
      totals: chance(0.3) ? { sales: yen(), items: items() } : null,
      ...more,
    });
  const versionOf = async (shopId) => pick((await shopApi.get(shopId)).versions).startsOn;

  return {
    wait: () => (clock.time += int(1, 400) * MINUTE_MS),
    setClock: () => (clock.time = Date.parse(`${pick(CLOCKS)}+09:00`)),
    addShop: () => shopApi.create(id(), chance(0.5) ? shopInput() : randomShop(random)),
    setCutoff: () => cutoffApi.setCutoff(shop(), pick([0, 300, 720])),
    recompute: () => cutoffApi.recomputeBusinessDates(shop()),
    changeTerms: async (shopId = shop()) =>
      termsApi.save(
        shopId,
        await versionOf(shopId),
        randomShop(random),
        pick(["thisPeriod", "nextPeriod", "correction", date()]),
      ),
    removeTerms: async (shopId = shop()) =>
      termsApi.apply(shopId, { kind: "removal", startsOn: await versionOf(shopId) }),
    clockIn: () => clockApi.clockIn(shop(), { isAnother: true }),
    standby: () => clockApi.setStandby(null, chance(0.5)),
    clockOut: () => clockApi.clockOut(),
    addShift: () => shiftApi.save(shiftOf()),
    editShift: () => shiftApi.save(shiftOf({ id: shift() })),
    removeShift: () => shiftApi.remove(shift()),
    addVisit: () =>
      visitApi.save(
        chance(0.5) ? { shiftId: shift() } : { shopId: shop(), date: date() },
        visitOf(),
      ),
    editVisit: () => visitApi.save({ shiftId: shift() }, visitOf({ id: visit() })),
    addDrink: () => visitApi.addDrink(visit()),
    removeVisit: () => visitApi.remove(visit()),
    addEntry: () =>
      entryApi.save({
        id: id(),
        shopId: shop(),
        date: date(),
        kind: pick(["advance", "bonus", "fine", "charge"]),
        label: text(),
        yen: yen(),
      }),
    saveCustomer: () =>
      customerApi.save({
        id: chance(0.5) ? id() : customer(),
        name: text(),
        reading: text(),
        birthday: pick([null, "02-29"]),
        memo: text(),
      }),
    removeCustomer: () => customerApi.remove(customer()),
    saveDraft: () => draftApi.save({ customerId: customer(), template: "thanks", text: text() }),
    enterPaid: () => payApi.savePayslip(shop(), date(), { actualPaid: yen() }),
    savePayments: () =>
      paymentApi.savePayments(shop(), date(), [
        { date: date(), yen: yen() },
        { date: null, yen: yen() },
      ]),
    keepAsAdvance: () => paymentApi.keepAsAdvance(shop(), date()),
    savePayslip: () =>
      payslipApi.save(shop(), date(), {
        figures: { minutes: int(0, 9000), paid: -yen() },
        extraLines: [{ label: text(), kind: "deduction", yen: yen() }],
        labels: [],
      }),
    changeSettings: () => settingsApi.change({ ownName: text(), dormantDays: int(1, 3650) }),
  };
}

test("whatever the app accepts, under any clock, backs up and restores to the same records", async () => {
  const accepted = new Set();
  for (let seed = 0; seed < WALKS; seed++) {
    const [random, clock] = [seeded(seed), {}];
    const actions = actionsOf(random, clock);
    jest.spyOn(Date, "now").mockImplementation(() => clock.time);
    actions.setClock();
    const phone = await newPhone();
    setPro(true);
    await actions.addShop();
    const code = await turnSyncOn();

    for (let step = 1; step <= STEPS; step++) {
      const name = random.pick([
        ...Object.keys(actions),
        "wait",
        "clockIn",
        "clockOut",
        "addVisit",
      ]);
      try {
        await actions[name]();
        accepted.add(name);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      if (step % STEPS_A_BACKUP > 0) continue;

      await syncApi.backUpNow();
      const [rows, { last }] = [herRows(), await syncApi.status()];
      await newPhone();
      await restoreFromCloud(last.fileName, code);
      expect(herRows()).toEqual(rows);
      await switchTo(phone);
    }
    if (seed === WALKS - 1) expect([...accepted].sort()).toEqual(Object.keys(actions).sort());
  }
});
