import { getTableName } from "drizzle-orm";
import { codeApi } from "../src/api/backup/codeApi";
import { restoreApi } from "../src/api/backup/restoreApi";
import { syncApi } from "../src/api/backup/syncApi";
import * as tables from "../src/db/schema";
import { RECORDS } from "../src/domain/backup/records";
import { pickFile } from "../src/services/files";
import { allRows, newPhone, switchTo } from "./phone";
import { device } from "./standIns/device";

const BACKED_UP = Object.keys(RECORDS).map((name) => getTableName(tables[name]));

/** Everything but what belongs to this phone alone. */
export const herRows = () =>
  Object.fromEntries(Object.entries(allRows()).filter(([name]) => BACKED_UP.includes(name)));

export async function saveCode() {
  const code = await codeApi.show();
  await codeApi.confirmSaved();
  return code;
}

export async function turnSyncOn() {
  const code = await saveCode();
  await syncApi.turnOn();
  return code;
}

export async function openFile(bytes, code, size = bytes.length) {
  pickFile.mockResolvedValueOnce({ size, bytes: async () => new Uint8Array(bytes) });
  return restoreApi.unlock(await restoreApi.fromFile(), code);
}

export const restoreFile = async (...args) => restoreApi.apply(await openFile(...args));

export const restoreFromCloud = async (name, code) =>
  restoreApi.apply(await restoreApi.unlock(await restoreApi.fromCloud(name), code));

/** The backup that Restore suggests. */
export const restoreNewest = async (code) =>
  restoreFromCloud((await restoreApi.listCloud()).latest[0].name, code);

/** What another phone has written, as Today would offer it. */
export async function findOffer() {
  await syncApi.lookForOffer({ asked: true });
  return (await syncApi.status()).offer;
}

/**
 * The operating system's own backup of the phone in hand. The function that it gives sets up a
 * phone from it: the database and the settings, but no secure store and no folder grant.
 */
export async function systemBackup() {
  const [file, settings] = [device.sqlite.export(), [...device.settings]];
  // Exporting closes sql.js's connection.
  await switchTo({});
  return async () => {
    const phone = await newPhone(file);
    for (const [key, value] of settings) phone.settings.set(key, value);
    return phone;
  };
}
