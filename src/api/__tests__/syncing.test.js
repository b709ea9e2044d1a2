import {
  findOffer,
  herRows,
  restoreFile,
  restoreFromCloud,
  saveCode,
  systemBackup,
  turnSyncOn,
} from "../../../test/backups";
import { backupOf, RECOVERY_CODE, recordsOf } from "../../../test/history";
import {
  addShift,
  addShop,
  addVisit,
  newPhone,
  refusal,
  setNow,
  switchTo,
} from "../../../test/phone";
import { cloud, cloudFolder } from "../../../test/standIns/cloudFolder";
import { device } from "../../../test/standIns/device";
import { addDays } from "../../domain/calendar";
import { startSync } from "../../redux/slice/syncSlice";
import { createStore } from "../../redux/store";
import { restoreApi } from "../backup/restoreApi";
import { syncApi } from "../backup/syncApi";
import { clockApi } from "../clockApi";
import { paymentApi } from "../paymentApi";

const MINUTE_MS = 60_000;
const names = () => Object.keys(cloud.contents());
const writesOf = async () => Number((await syncApi.status()).last.fileName.split("-")[3]);

let phone;
let shopId;
const logVisit = (date = "2027-06-03") => addVisit({ shopId, date });

beforeEach(async () => {
  setNow("2027-06-03T12:00");
  phone = await newPhone();
  shopId = await addShop();
});
afterEach(() => jest.useRealTimers());

function useFakeClock(time) {
  Date.now.mockRestore();
  jest.useFakeTimers({ now: Date.parse(`${time}+09:00`) });
}

describe("when a backup is written", () => {
  test("soon after a run of changes, hourly on a shift, and at clock-out", async () => {
    await turnSyncOn();
    useFakeClock("2027-06-03T19:00");
    const stop = createStore().dispatch(startSync());
    const after = async (minutes) => {
      await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
      return writesOf();
    };

    expect(await after(0)).toBe(1);
    await addShift(shopId, "2027-06-01");
    await addShift(shopId, "2027-06-02");
    expect([await after(0), await after(1), await after(59)]).toEqual([1, 2, 2]);

    await clockApi.clockIn(shopId);
    for (let visit = 0; visit < 10; visit++) await after(10).then(() => logVisit());
    // With no further tap, the held-back visits go when the hour is up.
    expect([await after(1), await after(20), await after(120)]).toEqual([4, 5, 5]);

    await logVisit().then(() => after(1));
    await logVisit().then(() => after(1));
    await clockApi.clockOut();
    expect(await after(1)).toBe(7);
    stop();
  });

  test("leaving the app after each of ten visits, for ten nights, keeps each of the past seven days", async () => {
    await turnSyncOn();
    for (let night = 0; night < 10; night++) {
      const date = addDays("2027-06-03", night);
      setNow(`${date}T20:00`);
      await clockApi.clockIn(shopId);
      for (let visit = 0; visit < 10; visit++) {
        setNow(`${date}T${21 + Math.floor(visit / 4)}:${(visit % 4) * 15 || "00"}`);
        await logVisit(date);
        await syncApi.backUpIfDue();
      }
      await clockApi.clockOut();
      await syncApi.backUpIfDue();
    }
    expect(await writesOf()).toBe(41);
    const { latest, earlier } = await restoreApi.listCloud();
    const visits = [...latest, ...earlier].map((file) => file.counts.visits);
    expect(visits).toEqual([100, 99, 95, 91, 90, 80, 70, 60, 50, 40, 30]);
  });

  test("a try under a clock that ran ahead doesn't hold the next one back", async () => {
    setNow("2028-06-03T20:00");
    await turnSyncOn();
    setNow("2027-06-03T20:00");
    await clockApi.clockIn(shopId);
    await syncApi.backUpIfDue();
    expect(await writesOf()).toBe(2);
  });
});

describe("a cloud write that never answers", () => {
  const hang = () => new Promise((reached) => (cloud.beforeWrite = () => new Promise(reached)));

  test("holds up no restore, undo or switch, and prunes nothing if it does arrive", async () => {
    await turnSyncOn();
    for (let time = 0; time < 4; time++) await syncApi.backUpNow();
    const [mine, files] = [herRows(), names()];
    const [reached, writing] = [hang(), syncApi.backUpNow()];
    const arrive = await reached;

    await restoreFile(await backupOf(recordsOf({})), RECOVERY_CODE);
    const [copy] = await restoreApi.safetyCopies();
    await restoreApi.apply(await restoreApi.openSafetyCopy(copy.id));
    await syncApi.turnOff();
    expect(herRows()).toEqual(mine);

    arrive();
    await writing;
    expect(names()).toEqual([...files, expect.any(String)]);
  });

  test("fails after a minute, and the next backup goes ahead", async () => {
    await turnSyncOn();
    useFakeClock("2027-06-03T13:00");
    const [reached, failure] = [hang(), syncApi.backUpNow().catch((error) => error)];
    await reached;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await failure).toEqual(refusal("cloudSilent"));
    cloud.beforeWrite = async () => {};
    await syncApi.backUpIfDue();
    expect((await syncApi.status()).phoneOnly).toBe(false);
  });
});

describe("another phone's backup", () => {
  test("is offered to an iPhone put back to an earlier day, which still has its keychain", async () => {
    await turnSyncOn();
    const putBack = await systemBackup();
    await addShift(shopId, "2027-06-01");
    await syncApi.backUpIfDue();
    const files = names();

    await putBack();
    for (const [key, value] of phone.secrets) device.secrets.set(key, value);
    for (let time = 0; time < 8; time++) await syncApi.backUpNow();
    expect(names()).toEqual(expect.arrayContaining(files));
    expect((await findOffer()).name).toBe(files.at(-1));
  });

  test("is offered even after she restored one that was dated a year ahead, but not if it is empty", async () => {
    setNow("2028-06-03T12:00");
    const code = await turnSyncOn();
    setNow("2027-06-03T12:00");
    const second = await newPhone();
    await restoreFromCloud(names()[0], code);
    await syncApi.backUpIfDue();
    await switchTo(phone);
    expect(await findOffer()).toBeNull();

    await addShift(shopId, "2027-06-01");
    await syncApi.turnOn();
    await switchTo(second);
    expect((await findOffer()).counts.shifts).toBe(1);
  });
});

describe("Today offers a backup file", () => {
  async function isOfferedOn(date) {
    setNow(`${date}T12:00`);
    return (await syncApi.status()).remind;
  }

  test("once, after 30 days with new records and no backup off the phone", async () => {
    await addShift(shopId, "2027-06-01");
    expect([await isOfferedOn("2027-07-02"), await isOfferedOn("2027-07-03")]).toEqual([
      false,
      true,
    ]);
    await saveCode();
    await syncApi.saveFile();
    expect(await isOfferedOn("2027-09-01")).toBe(false);
    await addShift(shopId, "2027-08-31");
    expect(await isOfferedOn("2027-09-01")).toBe(true);
    await syncApi.dismissReminder();
    expect(await isOfferedOn("2027-12-01")).toBe(false);
  });

  test("again after a mistaken restore is undone", async () => {
    await addShift(shopId, "2027-06-01");
    expect(await isOfferedOn("2027-08-01")).toBe(true);
    await restoreFile(await backupOf(recordsOf({})), RECOVERY_CODE);
    const [{ id }] = await restoreApi.safetyCopies();
    await restoreApi.apply(await restoreApi.openSafetyCopy(id));
    expect(await isOfferedOn("2027-08-02")).toBe(true);
  });

  test.each([
    ["phone", true],
    ["cloud", false],
  ])("with sync to a folder in the %s: %s", async (reach, offered) => {
    cloud.reach = reach;
    await turnSyncOn();
    await addShift(shopId, "2027-06-01");
    expect(await isOfferedOn("2027-08-01")).toBe(offered);
  });
});

test("a backup that has gone from the cloud is written again", async () => {
  await turnSyncOn();
  await cloudFolder.remove(names()[0]);
  setNow("2027-06-05T12:00");
  await syncApi.lookForOffer();
  expect((await syncApi.status()).state).toBe("phoneOnly");
  await syncApi.backUpIfDue();
  expect(names()).toHaveLength(1);
});

test("a backup that lacks a payment says so, and restoring it leaves sync as she set it", async () => {
  const payments = [1, 2].map((day) => ({ date: `2027-06-0${day}`, yen: 1000 }));
  await paymentApi.savePayments(shopId, "2027-05-01", payments.slice(0, 1));
  await turnSyncOn();
  await syncApi.turnOff();
  await paymentApi.savePayments(shopId, "2027-05-01", payments);

  const contents = await restoreApi.unlock(await restoreApi.fromCloud(names()[0]));
  expect(contents.shortfalls).toEqual(["payments"]);
  await restoreApi.apply(contents);
  expect((await syncApi.status()).enabled).toBe(false);
});
