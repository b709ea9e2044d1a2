import * as expoSqlite from "expo-sqlite";
import { addShop, newPhone } from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { appApi } from "../../api/appApi";
import { proApi } from "../../api/proApi";
import { deviceStore } from "../../services/deviceStore";
import { database, readRevision } from "../database";
import { shifts } from "../schema";

const heard = jest.fn();
let stop;
beforeEach(async () => {
  await newPhone();
  stop = appApi.onChange(heard.mockClear());
});
afterEach(() => stop());

test("only a commit that changed a row is announced and counted", async () => {
  await database.write((db) => db.delete(shifts));
  device.failWhen = (step) => step === "commit" && new Error("disk I/O error");
  await expect(addShop()).rejects.toThrow();
  device.failWhen = null;
  expect([heard.mock.calls.length, await database.read(readRevision)]).toEqual([0, 0]);

  await addShop();
  expect([heard.mock.calls.length, await database.read(readRevision)]).toEqual([1, 1]);
});

test("Pro and the kept shop refresh the screens, and the phone's other settings don't", async () => {
  await deviceStore.set("errorLog", []);
  expect(heard).not.toHaveBeenCalled();
  await proApi.buy();
  await deviceStore.set("keptShopId", "a");
  expect(heard).toHaveBeenCalledTimes(2);
});

test("a start that failed is tried again on the same connection", async () => {
  await database.forget();
  const connect = jest.spyOn(expoSqlite, "openDatabaseAsync");
  device.failWhen = (step) => step.startsWith("pragma foreign_keys") && new Error("locked");
  await expect(database.open()).rejects.toThrow("locked");
  device.failWhen = null;
  await Promise.all([database.open(), database.open()]);
  await addShop();
  expect(connect).toHaveBeenCalledTimes(1);
});
