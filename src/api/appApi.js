import { database } from "../db/database";
import { deviceStore } from "../services/deviceStore";
import { claimStorage } from "../services/storageAccess";
import { proApi } from "./proApi";

export const appApi = {
  /** A database that won't open is left exactly as it is. `onWait`: another tab has it open. */
  async open(onWait) {
    await claimStorage(onWait);
    await database.open();
  },

  /** Calls `listener` when her records change, or which shops she may write in. Gives a stop. */
  onChange(listener) {
    const stops = [
      database.onCommit(listener),
      proApi.onActivate(listener),
      deviceStore.onChange((key) => key === "keptShopId" && listener()),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
