import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import {
  findOffer,
  herRows,
  restoreFromCloud,
  restoreNewest,
  saveCode,
  systemBackup,
  turnSyncOn,
} from "../../../test/backups";
import { RECOVERY_CODE } from "../../../test/history";
import { addShift, addShop, newPhone, setNow } from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { disk } from "../../../test/standIns/phoneFiles";
import { collectGarbage } from "../../../test/standIns/sqlite";
import { appApi } from "../../api/appApi";
import { codeApi } from "../../api/backup/codeApi";
import { restoreApi } from "../../api/backup/restoreApi";
import { syncApi } from "../../api/backup/syncApi";
import { shopApi } from "../../api/shopApi";
import { addDays } from "../../domain/calendar";
import { cloudFolder } from "../cloud/folder";

// The app's own cipher, files and cloud folders, on stand-ins for the native libraries.

jest.unmock("../cipher");
jest.unmock("../files");
jest.mock("../cloud/folder", () => ({ cloudFolder: {} }));
jest.mock("expo-file-system", () => require("../../../test/standIns/phoneFiles"));
jest.mock("expo-document-picker", () => require("../../../test/standIns/phoneFiles"));
jest.mock("react-native-share", () => require("../../../test/standIns/phoneFiles"));
jest.mock("react-native-cloud-storage", () => require("../../../test/standIns/phoneFiles"));

const FORMAT_1 = new Uint8Array(
  readFileSync(join(__dirname, "../../../test/fixtures/format-1.paynote")),
);
const OLD_NAME = "paynote-20270601T0300Z-0a1b2c3d-000004.paynote";

const usePlatform = (name) =>
  Object.assign(cloudFolder, jest.requireActual(`../cloud/folder.${name}.js`).cloudFolder);
const namesIn = (uri) => disk.childrenOf(uri).map(([, node]) => node.name);
const ownFolder = (drive) => disk.childrenOf(drive).find(([, node]) => node.name === "PayNote")[0];

let shopId;
async function workNights(from, count) {
  for (let night = from; night < from + count; night++) {
    setNow(`${addDays("2027-06-03", night + 1)}T02:00`);
    await addShift(shopId, addDays("2027-06-03", night));
    await syncApi.backUpIfDue();
  }
}

beforeEach(async () => {
  disk.reset();
  usePlatform("android");
  setNow("2027-06-03T12:00");
  await newPhone();
  shopId = await addShop();
});

test("queries still work after a second mount, once Android has collected its garbage", async () => {
  await appApi.open();
  collectGarbage();
  expect(await shopApi.list()).toHaveLength(1);
});

test("the key never comes from Math.random", async () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(0.5);
  const first = await codeApi.show();
  await newPhone();
  const second = await codeApi.show();
  random.mockRestore();
  expect(second).not.toBe(first);
});

test("a shared file restores through the picker, though decrypting gives 16 bytes too many", async () => {
  await workNights(0, 2);
  const [code, rows] = [await saveCode(), herRows()];
  disk.shares = false;
  expect(await syncApi.saveFile()).toBe(false);
  disk.shares = true;
  expect(await syncApi.saveFile()).toBe(true);

  await newPhone();
  expect(await restoreApi.fromFile()).toBeNull();
  [disk.picked] = disk.shared;
  await restoreApi.apply(await restoreApi.unlock(await restoreApi.fromFile(), code));
  expect(herRows()).toEqual(rows);
});

describe("on Android", () => {
  test("a file shared with an app that doesn't report back ends the reminder", async () => {
    const android = jest.replaceProperty(Platform, "OS", "android");
    await saveCode();
    setNow("2027-08-01T12:00");
    disk.shares = false;
    const before = await syncApi.status();
    await syncApi.saveFile().finally(android.restore);
    expect([before.remind, (await syncApi.status()).remind]).toEqual([true, false]);
  });

  test("closing the picker leaves sync off, and a folder on the phone is told from a drive", async () => {
    await saveCode();
    expect([await syncApi.turnOn(), (await syncApi.status()).enabled]).toEqual([false, false]);
    const documents = disk.addDrive(
      "content://com.android.externalstorage.documents/tree/primary%3ADocuments",
    );
    await syncApi.turnOn();
    await syncApi.turnOn();
    expect(await syncApi.status()).toMatchObject({ folderIsOnPhone: true, phoneOnly: true });
    expect([namesIn(documents), disk.summed]).toEqual([["PayNote"], []]);
    disk.addDrive();
    await syncApi.turnOn();
    expect(await syncApi.status()).toMatchObject({ folderIsOnPhone: false, state: "inCloud" });
  });

  test("backups go in the app's own folder, which is listed once a day, and never with sync off", async () => {
    const drive = disk.addDrive();
    disk.add(drive, "Photos");
    await turnSyncOn();
    disk.summed = [];
    await workNights(0, 12);
    expect([namesIn(drive), namesIn(ownFolder(drive)).length]).toEqual([["Photos", "PayNote"], 8]);

    const comeBack = () => syncApi.lookForOffer().then(syncApi.status);
    for (let time = 0; time < 3; time++) await comeBack();
    await syncApi.turnOff();
    setNow("2027-07-01T12:00");
    await comeBack();
    expect(disk.summed).toEqual(["PayNote"]);
  });

  test("a file that is listed late is still read back and pruned", async () => {
    const drive = disk.addDrive();
    disk.isListed = () => false;
    await turnSyncOn();
    for (let time = 0; time < 7; time++) await syncApi.backUpNow();
    expect(namesIn(ownFolder(drive))).toHaveLength(5);
  });

  test("a phone that the system restored asks for the folder, prunes nothing and offers the rest", async () => {
    const drive = disk.addDrive();
    const code = await turnSyncOn();
    await workNights(0, 5);
    const setUpNewPhone = await systemBackup();
    await workNights(5, 10);
    const [rows, files] = [herRows(), namesIn(ownFolder(drive))];

    await setUpNewPhone();
    disk.grants.clear();
    expect(await syncApi.status()).toMatchObject({ enabled: false, moved: true, failure: null });
    await workNights(20, 1);
    await restoreApi.listCloud();
    expect((await syncApi.status()).offer.counts.shifts).toBe(15);

    await turnSyncOn();
    await workNights(21, 10);
    expect(namesIn(ownFolder(drive))).toEqual(expect.arrayContaining(files));
    await restoreFromCloud((await findOffer()).name, code);
    expect(herRows()).toEqual(rows);
  });

  test("a lost grant is asked for again by Restore", async () => {
    disk.addDrive();
    await turnSyncOn();
    disk.grants.clear();
    expect((await syncApi.status()).failure).toBe("cloudUnavailable");
    expect((await restoreApi.listCloud()).latest).toHaveLength(1);
    expect((await syncApi.status()).failure).toBeNull();
  });

  test.each([
    ["an empty folder", []],
    ["a folder with other files", ["tax.pdf"]],
  ])("sync that 0.1.1 began in %s carries on, and its backup still restores", async (_, others) => {
    const drive = disk.addDrive();
    disk.grants.add(drive);
    disk.picked = null;
    for (const name of others) disk.add(drive, name, Uint8Array.of(1));
    const saved = {
      folderUri: `${drive}/`,
      folderFiles: { [OLD_NAME]: disk.add(drive, OLD_NAME, FORMAT_1) },
      sync: {
        enabled: true,
        writers: ["99999999", "0a1b2c3d"],
        sequence: 4,
        goodFiles: [OLD_NAME],
        last: { fileName: OLD_NAME, savedAt: "2027-06-01T12:00+09:00", revision: 1, format: 1 },
        failure: null,
        settledStamp: "",
      },
    };
    for (const [key, value] of Object.entries(saved))
      device.settings.set(key, JSON.stringify(value));
    device.secrets.set("recoveryCode", RECOVERY_CODE);

    await syncApi.backUpIfDue();
    expect(await findOffer()).toBeNull();
    expect(await syncApi.status()).toMatchObject({ state: "inCloud", moved: false });
    const { latest, earlier } = await restoreApi.listCloud();
    expect([latest, earlier]).toMatchObject([[{ sequence: 5 }], [{ name: OLD_NAME }]]);
    await restoreFromCloud(OLD_NAME);
    expect(herRows().shifts).toHaveLength(6);
  });
});

describe("on iOS", () => {
  beforeEach(() => usePlatform("ios"));

  const evict = (name, bytes = disk.iCloud.get(name)) => {
    disk.remote.set(name, bytes);
    disk.iCloud.delete(name);
    disk.iCloud.set(`.${name}.icloud`, Uint8Array.of(0));
  };

  test("a backup is only said to be handed over, and is pruned even as a placeholder", async () => {
    await turnSyncOn();
    evict([...disk.iCloud.keys()][0]);
    for (let time = 0; time < 5; time++) await syncApi.backUpNow();
    expect([(await syncApi.status()).state, disk.iCloud.size]).toEqual(["handedToICloud", 5]);
    expect(disk.nodes.size).toBe(0);
  });

  test("an old phone's backup that is listed late is offered, and is suggested over an empty one", async () => {
    evict(OLD_NAME, FORMAT_1);
    disk.isListed = (name) => !name.includes(OLD_NAME);
    await turnSyncOn();
    expect(await findOffer()).toBeNull();
    disk.isListed = () => true;
    await syncApi.lookForOffer();
    expect((await syncApi.status()).offer.name).toBe(OLD_NAME);
    await restoreNewest(RECOVERY_CODE);
    expect([herRows().shifts.length, await findOffer()]).toEqual([6, null]);
  });
});
