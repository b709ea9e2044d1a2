import { getTableColumns } from "drizzle-orm";
import { findOffer, herRows, restoreFile, restoreNewest, turnSyncOn } from "../../../test/backups";
import { backupOf, RECOVERY_CODE, recordsOf, workingLife } from "../../../test/history";
import {
  addShift,
  addShop,
  addVisit,
  allRows,
  newPhone,
  refusal,
  setNow,
  setPro,
  switchTo,
} from "../../../test/phone";
import { cloud } from "../../../test/standIns/cloudFolder";
import { device } from "../../../test/standIns/device";
import { takeErrors } from "../../../test/unexpected";
import { entryApi } from "../../../test/singleRecords";
import * as tables from "../../db/schema";
import { RECORDS } from "../../domain/backup/records";
import { FORMAT } from "../../domain/backup/upgrades";
import { codeOf } from "../../domain/backup/recoveryCode";
import { addDays } from "../../domain/calendar";
import { codeApi } from "../backup/codeApi";
import { restoreApi } from "../backup/restoreApi";
import { syncApi } from "../backup/syncApi";
import { customerApi } from "../customerApi";
import { draftApi } from "../draftApi";
import { payApi } from "../payApi";
import { proApi } from "../proApi";
import { settingsApi } from "../settingsApi";

const LIFE = workingLife({ lastDate: "2027-05-31", shiftCount: 30, customerCount: 20 });
let phoneA;
let shopId;

beforeEach(async () => {
  setNow("2027-06-03T12:00");
  phoneA = await newPhone();
  shopId = await addShop();
  await customerApi.save({ id: "c", name: "Tanaka", birthday: "02-29", memo: "ゴルフ stingy 😊" });
  await addVisit(
    { shiftId: (await addShift(shopId, "2027-06-01")).id },
    { customerId: "c", note: "a\nb" },
  );
  await entryApi.save({
    id: "e",
    shopId,
    date: "2027-06-01",
    kind: "bonus",
    label: "皆勤",
    yen: 5000,
  });
  await payApi.savePayslip(shopId, "2027-06-01", { actualPaid: 1, figures: { hours: 300 } });
  await draftApi.save({ customerId: "c", template: "thanks", text: "Dear Tanaka" });
  await settingsApi.change({ language: "ja", dormantDays: 45 });
});

test("acceptance 12: a new phone on the same cloud gets every record back, but not Pro", async () => {
  setPro(true);
  const code = await turnSyncOn();
  const rows = herRows();
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);

  await newPhone();
  await restoreNewest(code.toLowerCase());
  expect(herRows()).toEqual(rows);
  expect(await proApi.isActive()).toBe(false);
  await syncApi.backUpIfDue();
  expect(await syncApi.status()).toMatchObject({ enabled: true, phoneOnly: false, offer: null });
  expect(await codeApi.read()).toBe(code);
});

test("every table and column is in the backup, or is known to be left out", () => {
  const leftOut = Object.entries(tables).flatMap(([name, table]) =>
    RECORDS[name]
      ? Object.keys(getTableColumns(table)).filter((key) => !(key in RECORDS[name].shape))
      : name,
  );
  expect(leftOut.sort()).toEqual([
    "lastVisitOn",
    "ledgerRows",
    "revision",
    "safetyCopies",
    "searchText",
  ]);
});

test("no name or memo is in the file's bytes", async () => {
  await turnSyncOn();
  const [file] = Object.values(cloud.contents());
  for (const secret of ["Tanaka", "stingy", "ゴルフ", "Club Ran"])
    expect(file.includes(secret)).toBe(false);
  expect([...file.subarray(22, 25)]).not.toEqual([0x1f, 0x8b, 0x08]);
});

describe("a file that can't be restored says why and changes nothing", () => {
  const good = () => backupOf(recordsOf(LIFE));
  const spoiled = (spoil) => () => {
    const records = recordsOf(LIFE);
    spoil(records);
    return backupOf(records);
  };

  test.each(
    [
      ["a wrong code", "codeWrong", good, codeOf(new Uint8Array(16))],
      ["a mistyped code", "codeMistyped", good, RECOVERY_CODE.replace(/.$/, "U")],
      ["a cut-off file", "backupCutOff", async () => (await good()).slice(0, -1)],
      ["a cut-off header", "backupCutOff", async () => (await good()).slice(0, 5)],
      ["an empty file", "backupEmpty", () => new Uint8Array()],
      ["some other file", "notABackup", () => Buffer.from("shop,gross\r\n")],
      ["a newer format", "backupNewer", () => backupOf(recordsOf(LIFE), FORMAT + 1)],
      ["a file over the limit", "backupTooLarge", good, RECOVERY_CODE, 33 * 2 ** 20],
      ["a negative amount", "backupInvalid", spoiled(({ visits }) => (visits[5].sales = -1))],
      ["a visit with no shift", "backupInvalid", spoiled(({ shifts }) => shifts.pop())],
      ["a repeated id", "backupInvalid", spoiled(({ visits }) => visits.push(visits[0]))],
      [
        "a shop with no terms",
        "backupInvalid",
        spoiled(({ termsVersions }) => termsVersions.pop()),
      ],
    ].map(([name, expected, make, code = RECOVERY_CODE, size]) => ({
      name,
      expected,
      make,
      code,
      size,
    })),
  )("$name: $expected", async ({ expected, make, code, size }) => {
    await turnSyncOn();
    const before = [allRows(), cloud.contents()];
    await expect(restoreFile(await make(), code, size)).rejects.toEqual(refusal(expected));
    expect([allRows(), cloud.contents()]).toEqual(before);
  });

  test("a flipped byte anywhere after the signature: backupDamaged", async () => {
    const file = await good();
    const before = allRows();
    for (const index of [...Array(40).keys(), file.length >> 1, file.length - 1].slice(8)) {
      const flipped = file.map((byte, at) => (at === index ? byte ^ 1 : byte));
      await expect(restoreFile(flipped, RECOVERY_CODE)).rejects.toEqual(refusal("backupDamaged"));
    }
    expect(allRows()).toEqual(before);
  });

  test("a full disk: diskFull", async () => {
    const before = allRows();
    const [[pages]] = device.sqlite.exec("pragma page_count")[0].values;
    device.sqlite.exec(`pragma max_page_count = ${pages + 2}`);
    await expect(restoreFile(await good(), RECOVERY_CODE)).rejects.toEqual(refusal("diskFull"));
    expect(allRows()).toEqual(before);
  });

  test("a failure at each step: restoreFailed", async () => {
    const [file, before] = [await good(), allRows()];
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    let failing = 0;
    let error;
    do {
      expect(allRows()).toEqual(before);
      let steps = 0;
      failing += 1;
      device.failWhen = () => ++steps === failing && new Error("I/O error");
      error = await restoreFile(file, RECOVERY_CODE).catch((caught) => caught);
      expect([undefined, "restoreFailed"]).toContain(error?.code);
    } while (error);
    expect(failing).toBeGreaterThan(30);
    // The last failure came after the records were back.
    expect(takeErrors()).toHaveLength(1);
    expect(allRows().shifts).toHaveLength(30);
  });
});

test("what a restore replaced can be put back, even after a second restore", async () => {
  const mine = herRows();
  const file = await backupOf(recordsOf(LIFE));
  await restoreFile(file, RECOVERY_CODE);
  await restoreFile(file, RECOVERY_CODE);
  const copy = await restoreApi.openSafetyCopy((await restoreApi.safetyCopies()).at(-1).id);
  expect(copy.summary).toMatchObject({ shifts: 1, visits: 1, customers: 1 });
  await restoreApi.apply(copy);
  expect(herRows()).toEqual(mine);
});

describe("sync", () => {
  const failAt = (name, message) => () =>
    (device.failWhen = (step) => step.startsWith(name) && new Error(message));

  test.each([
    ["signed out", "cloudUnavailable", () => (cloud.reach = "unavailable")],
    ["the records can't be read", "backupFailed", failAt("select rowid", "I/O error")],
    ["the state can't be saved", "backupFailed", failAt("settings set", "I/O error")],
    ["the write fails", "backupFailed", failAt("cloud write", "EIO")],
    ["the disk is full", "diskFull", failAt("cloud write", "ENOSPC: no space left on device")],
    [
      "the write is cut short",
      "readBackFailed",
      () => (cloud.spoil = (bytes) => bytes.slice(0, 100)),
    ],
    ["the file can't be read back", "readBackFailed", failAt("cloud open", "EIO")],
  ])(
    "when %s it says %s, harms nothing, and catches up at the next launch",
    async (_, code, breakIt) => {
      await turnSyncOn();
      await addShift(shopId, "2027-06-02");
      const before = [allRows(), cloud.contents()];
      breakIt();
      await expect(syncApi.backUpIfDue()).rejects.toEqual(refusal(code));
      expect([allRows(), cloud.contents()]).toEqual(before);

      Object.assign(cloud, { reach: "cloud", spoil: (bytes) => bytes });
      await switchTo(phoneA);
      await syncApi.backUpIfDue();
      expect(Object.keys(cloud.contents())).toHaveLength(2);
      expect((await syncApi.status()).phoneOnly).toBe(false);
    },
  );

  test("is on this phone only while off, failing, signed out or in a folder on the phone", async () => {
    const phoneOnly = async () => (await syncApi.status()).phoneOnly;
    const seen = [await phoneOnly()];
    await turnSyncOn();
    for (const reach of ["cloud", "phone", "unavailable"]) {
      cloud.reach = reach;
      seen.push(await phoneOnly());
    }
    await syncApi.backUpNow().catch(() => {});
    cloud.reach = "cloud";
    expect([...seen, await phoneOnly()]).toEqual([true, false, true, true, true]);
  });

  test("writes nothing with no change, or with no records", async () => {
    await turnSyncOn();
    await syncApi.backUpIfDue();
    await newPhone();
    await turnSyncOn();
    expect(Object.keys(cloud.contents())).toHaveLength(1);
  });

  test("keeps the last eight days with a backup and one a month, and catches up on a failed prune", async () => {
    await turnSyncOn();
    for (let week = 1; week <= 14; week++) {
      setNow(`${addDays("2027-06-03", week * 7)}T12:00`);
      device.failWhen = (step) => week === 10 && step === "cloud remove" && new Error("EIO");
      await syncApi.backUpNow();
    }
    const days = Object.keys(cloud.contents()).map((name) => name.slice(12, 16));
    expect(days).toEqual(["0624", "0722", "0729", "0805", "0812", "0819", "0826", "0902", "0909"]);
  });

  test("lets her log in the middle of a backup, which still comes out whole", async () => {
    const code = await turnSyncOn();
    await addVisit({ shopId, date: "2027-06-01" });
    const order = [];
    let logging;
    device.failWhen = (step) => {
      if (!step.includes('from "visits"') || logging) return;
      logging = addVisit({ shopId, date: "2027-06-02" }).then(() => order.push("logged"));
    };
    await syncApi.backUpNow().then(() => order.push("backed up"));
    expect(order).toEqual(["logged", "backed up"]);

    const rows = herRows();
    await newPhone();
    await restoreNewest(code);
    expect(herRows()).toEqual(rows);
  });

  test("two phones never harm each other's files", async () => {
    await restoreFile(await backupOf(recordsOf(LIFE)), RECOVERY_CODE);
    await turnSyncOn();
    const filesOfA = cloud.contents();
    const backUpOften = async () => {
      for (let time = 0; time < 8; time++) await syncApi.backUpNow();
    };

    setNow("2027-06-04T12:00");
    cloud.listsNothing = true;
    await newPhone();
    expect(await restoreApi.listCloud()).toEqual({ latest: [], earlier: [] });
    await addShop();
    await turnSyncOn();
    expect(await findOffer()).toBeNull();
    cloud.listsNothing = false;
    await backUpOften();
    expect(cloud.contents()).toMatchObject(filesOfA);

    const offer = await findOffer();
    expect([offer.name]).toEqual(Object.keys(filesOfA));
    const file = await restoreApi.fromCloud(offer.name);
    expect(await restoreApi.unlock(file)).toBeNull();
    await restoreApi.apply(await restoreApi.unlock(file, RECOVERY_CODE));
    await backUpOften();
    expect([allRows().shifts.length, await findOffer()]).toEqual([30, null]);

    const { [offer.name]: _, ...filesOfB } = cloud.contents();
    setNow("2027-06-11T12:00");
    await switchTo(phoneA);
    await backUpOften();
    expect(cloud.contents()).toMatchObject(filesOfB);
    const stale = await findOffer();
    expect(Object.keys(filesOfB)).toContain(stale.name);
    await syncApi.declineOffer(stale);
    expect(await findOffer()).toBeNull();
  });
});
