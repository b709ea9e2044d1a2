import { restoreApi } from "../src/api/backup/restoreApi";
import { syncApi } from "../src/api/backup/syncApi";
import { pickFile } from "../src/services/files";
import { allRows } from "./phone";

/** Everything but what belongs to this phone alone. */
export const herRows = () => allRows("safety_copies", "revision");

export async function turnSyncOn() {
  await syncApi.keepCode(syncApi.newCode());
  await syncApi.turnOn();
  return syncApi.readCode();
}

export async function restoreFile(bytes, code, size = bytes.length) {
  pickFile.mockResolvedValueOnce({ size, bytes: async () => new Uint8Array(bytes) });
  await restoreApi.apply(await restoreApi.unlock(await restoreApi.fromFile(), code));
}

export async function restoreNewest(code) {
  const [newest] = await restoreApi.listCloud();
  await restoreApi.apply(await restoreApi.unlock(await restoreApi.fromCloud(newest.name), code));
}
