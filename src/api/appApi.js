import { database } from "../db/database";
import { claimStorage } from "../services/storageAccess";

export const appApi = {
  /** A database that won't open is left exactly as it is. `onWait`: another tab has it open. */
  async open(onWait) {
    await claimStorage(onWait);
    await database.open();
  },
};
