import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Gzip, Gunzip } from "fflate";
import {
  findOffer,
  herRows,
  openFile,
  restoreFile,
  restoreFromCloud,
  restoreNewest,
  saveCode,
  turnSyncOn,
} from "../../../test/backups";
import { backupOf, RECOVERY_CODE, recordsOf, workingLife } from "../../../test/history";
import { nodeCipher } from "../../../test/nodeCipher";
import { addShift, addShop, newPhone, refusal, setNow, switchTo } from "../../../test/phone";
import { cloud } from "../../../test/standIns/cloudFolder";
import { device } from "../../../test/standIns/device";
import { shopInput } from "../../../test/shops";
import { shiftApi } from "../../../test/singleRecords";
import { EARLIEST_DATE } from "../../constants/limits";
import { database } from "../../db/database";
import { shifts } from "../../db/schema";
import { sealBackup } from "../../domain/backup/envelope";
import { keyOf } from "../../domain/backup/recoveryCode";
import { FORMAT } from "../../domain/backup/upgrades";
import { addDays } from "../../domain/calendar";
import { codeApi } from "../backup/codeApi";
import { restoreApi } from "../backup/restoreApi";
import { syncApi } from "../backup/syncApi";
import { payApi } from "../payApi";
import { saveRecord } from "../records/save";
import { termsApi } from "../termsApi";

const fixture = (name) => readFileSync(join(__dirname, "../../../test/fixtures", name));
const fileOf = (shiftCount) =>
  backupOf(recordsOf(workingLife({ lastDate: "2027-05-31", shiftCount, customerCount: 3 })));
const shiftCount = () => herRows().shifts.length;

let shopId;
async function addNights(count, from = "2027-03-01") {
  for (let night = 0; night < count; night++) await addShift(shopId, addDays(from, night));
}

beforeEach(async () => {
  setNow("2027-06-03T12:00");
  await newPhone();
  shopId = await addShop();
});

describe("whatever she can save, she can restore", () => {
  // Version 0.1.1 made these under clocks set to 1970 and 2100, with one safety copy.
  const expectWrongDates = () => {
    const text = JSON.stringify(herRows());
    for (const date of ["1969-12-31", "1970-01-01", "2100-06-01"])
      expect(text).toContain(`"${date}"`);
    expect(herRows()).toMatchObject({
      shifts: { length: 3 },
      visits: { length: 2 },
      entries: { length: 2 },
      payslips: { length: 2 },
    });
  };

  test("a backup that 0.1.1 wrote after a wrong clock", async () => {
    await restoreFile(fixture("format-1-wrong-clock.paynote"), RECOVERY_CODE);
    expectWrongDates();
  });

  test("such a database, backed up now, and its safety copy", async () => {
    const phone = await newPhone(fixture("format-1-wrong-clock.db"));
    const code = await turnSyncOn();
    await newPhone();
    await restoreNewest(code);
    expectWrongDates();

    await switchTo(phone);
    const [copy] = await restoreApi.safetyCopies();
    expect(copy.summary).toMatchObject({ shifts: 1, lastNight: "1969-12-31" });
    await restoreApi.apply(await restoreApi.openSafetyCopy(copy.id));
    expect(shiftCount()).toBe(1);
  });

  test("a write that a restore would refuse is refused", async () => {
    const { id } = await addShift(shopId, "2027-06-01");
    const write = database.write((db) => saveRecord(db, shifts, { id }, { breakMinutes: -1 }));
    await expect(write).rejects.toEqual(refusal("negative"));
  });

  test("a record that wouldn't restore stops the backup, and the good files stay", async () => {
    await addNights(1);
    await turnSyncOn();
    const files = cloud.contents();
    await database.write(() => device.sqlite.exec("update shifts set business_date = 'soon'"));
    await expect(syncApi.backUpNow()).rejects.toEqual(refusal("recordsInvalid"));
    expect([cloud.contents(), (await syncApi.status()).phoneOnly]).toEqual([files, true]);
  });

  test("a cloud that gives back an older backup in place of the new one is caught", async () => {
    await turnSyncOn();
    const [older] = Object.values(cloud.contents());
    await addNights(1);
    cloud.spoil = () => older;
    await expect(syncApi.backUpNow()).rejects.toEqual(refusal("readBackFailed"));
  });
});

describe("the recovery code", () => {
  test("stays once it has been shown, and locks nothing until she has saved it", async () => {
    const shown = await codeApi.show();
    await expect(syncApi.saveFile()).rejects.toEqual(refusal("codeNeeded"));
    await restoreFile(await fileOf(2), RECOVERY_CODE);
    expect([await codeApi.show(), await codeApi.isSaved()]).toEqual([shown, false]);
  });

  test("stays through a restore under another code, and still opens the next backup", async () => {
    const mine = await turnSyncOn();
    const contents = await openFile(await fileOf(2), RECOVERY_CODE);
    expect(contents.hasOtherCode).toBe(true);
    await restoreApi.apply(contents);
    await syncApi.backUpIfDue();
    expect(await codeApi.read()).toBe(mine);
    await newPhone();
    await restoreNewest(mine);
    expect([shiftCount(), await saveCode()]).toEqual([2, mine]);
  });
});

describe("safety copies", () => {
  const shiftsInCopies = async () =>
    (await restoreApi.safetyCopies()).map((copy) => copy.summary.shifts);

  test("her own records can be put back after six restores, and only she erases them", async () => {
    await addNights(9);
    const mine = herRows();
    for (const count of [1, 2, 3, 4, 5, 6]) await restoreFile(await fileOf(count), RECOVERY_CODE);
    expect(await shiftsInCopies()).toEqual([5, 4, 3, 2, 1, 9]);

    const copies = await restoreApi.safetyCopies();
    await restoreApi.apply(await restoreApi.openSafetyCopy(copies.at(-1).id));
    expect(herRows()).toEqual(mine);
    await restoreApi.eraseSafetyCopy(copies[1].id);
    expect(await shiftsInCopies()).toEqual([6, 5, 3, 2, 1, 9]);
  });

  test("the same records are kept once, but one changed yen makes another copy", async () => {
    const file = await fileOf(2);
    for (const hour of [13, 14, 15, 16]) {
      setNow(`2027-06-03T${hour}:00`);
      await restoreFile(file, RECOVERY_CODE);
    }
    expect(await shiftsInCopies()).toEqual([2, 0]);
    device.sqlite.exec("update visits set sales = sales + 1 where rowid = 1");
    await restoreFile(file, RECOVERY_CODE);
    expect(await shiftsInCopies()).toEqual([2, 2, 0]);
  });
});

describe("the suggested backup is the one with her 60 shifts, and not", () => {
  async function expectSuggested(code) {
    await newPhone();
    await restoreNewest(code);
    expect(shiftCount()).toBe(60);
  }

  test("one written with the clock a year ahead", async () => {
    await addNights(1);
    setNow("2028-06-03T12:00");
    const code = await turnSyncOn();
    setNow("2027-06-03T12:00");
    await addNights(59, "2027-03-02");
    await syncApi.backUpIfDue();
    await expectSuggested(code);
  });

  test("a new phone's empty one", async () => {
    await addNights(60);
    const code = await turnSyncOn();
    setNow("2027-06-04T12:00");
    await newPhone();
    await addShop();
    await turnSyncOn();
    await expectSuggested(code);
  });

  test("one written after a mistaken restore", async () => {
    await addNights(1);
    const code = await turnSyncOn();
    const [early] = Object.keys(cloud.contents());
    await addNights(59, "2027-03-02");
    await syncApi.backUpIfDue();
    setNow("2027-06-04T12:00");
    await restoreFromCloud(early);
    await syncApi.backUpIfDue();
    await expectSuggested(code);
  });
});

describe("of two backups with the same nights, the suggested one", () => {
  const paid = (actualPaid) => payApi.savePayslip(shopId, "2027-03-01", { actualPaid });
  async function paidOnNewPhone(code) {
    await newPhone();
    await restoreNewest(code);
    return (await payApi.statement(shopId, "2027-03-01")).payslip.actualPaid;
  }

  test.each([null, 5000])("isn't one dated a year ahead, where %s was paid", async (earlier) => {
    await addNights(3);
    await paid(earlier);
    setNow("2028-06-03T12:00");
    const code = await turnSyncOn();
    setNow("2027-06-03T12:00");
    await paid(50_000);
    await syncApi.turnOn();
    expect(await paidOnNewPhone(code)).toBe(50_000);
  });

  test("has the payment that a mistaken restore lacks", async () => {
    await addNights(3);
    const code = await turnSyncOn();
    const [early] = Object.keys(cloud.contents());
    await paid(50_000).then(syncApi.backUpIfDue);
    setNow("2027-06-04T12:00");
    await restoreFromCloud(early).then(syncApi.backUpIfDue);
    expect(await paidOnNewPhone(code)).toBe(50_000);
  });
});

test.each([
  ["turned sync on again", () => syncApi.turnOn()],
  ["restored her last backup", () => restoreNewest()],
])("a night that she deleted after she %s doesn't come back", async (_, startWriter) => {
  await addNights(2);
  const { id } = await addShift(shopId, "2027-04-01");
  const code = await turnSyncOn();
  await startWriter();
  await shiftApi.remove(id).then(syncApi.backUpIfDue);
  await newPhone();
  await restoreNewest(code);
  expect([shiftCount(), await findOffer()]).toEqual([2, null]);
  expect((await restoreApi.listCloud()).earlier.at(-1).counts.shifts).toBe(3);
});

test("a fuller backup still warns of a night that only this phone has", async () => {
  await addNights(1);
  expect((await openFile(await fileOf(5), RECOVERY_CODE)).shortfalls).toEqual([
    "shifts",
    "termsVersions",
  ]);
});

test("a backup from before a raise says that it lacks it, and a mere copy of it isn't offered", async () => {
  await addNights(1);
  const [first, code] = [{ ...device }, await turnSyncOn()];
  await newPhone();
  await restoreNewest(code).then(syncApi.backUpIfDue);
  await switchTo(first);
  setNow("2027-06-04T12:00");
  await termsApi.save(
    shopId,
    EARLIEST_DATE,
    shopInput({ terms: { time: { baseRate: 4000 } } }),
    "correction",
  );
  const [{ name }] = (await restoreApi.listCloud()).latest;
  const { shortfalls } = await restoreApi.unlock(await restoreApi.fromCloud(name));
  expect([shortfalls, await findOffer()]).toEqual([["termsVersions"], null]);
});

test("a backup is shown beside the phone, with the parts in which it holds less", async () => {
  await addNights(3, "2027-05-31");
  expect(await openFile(await fileOf(2), RECOVERY_CODE)).toMatchObject({
    summary: { shifts: 2, visits: 20, lastNight: "2027-05-31" },
    phone: { shifts: 3, visits: 0, lastNight: "2027-06-02" },
    shortfalls: ["shifts", "termsVersions", "lastNight"],
  });
  await restoreFile(await fileOf(2), RECOVERY_CODE);
  const again = await openFile(await fileOf(2), RECOVERY_CODE);
  expect([again.phone, again.shortfalls]).toEqual([again.summary, []]);
});

test("a small file that inflates to 500 MB is given up at the limit", async () => {
  const gzipped = [];
  const gzip = new Gzip((chunk) => gzipped.push(chunk));
  gzip.push(new Uint8Array(10 * 2 ** 20).fill(32), true);
  const payload = Buffer.concat(Array(50).fill(gzipped).flat());
  const file = await sealBackup(payload, keyOf(RECOVERY_CODE), nodeCipher, FORMAT);

  const push = jest.spyOn(Gunzip.prototype, "push");
  await expect(openFile(file, RECOVERY_CODE)).rejects.toMatchObject({
    code: "backupUnpacksTooLarge",
    details: { limit: 64 },
  });
  const read = push.mock.calls.reduce((total, [slice]) => total + slice.length, 0);
  push.mockRestore();
  expect(read / payload.length).toBeLessThan(0.16);
});
