import { deviceStore } from "./deviceStore";

const isProActive = async () => (await deviceStore.get("proActive")) === true;

/**
 * The local Billing: no store is connected and nothing is charged. A store's version replaces
 * this file. `getPrice` gives the store's own text for the price, or null with no store; `buy`
 * and `restore` give "active", "cancelled" or "error".
 */
export const billing = {
  getPrice: async () => null,
  async buy() {
    await deviceStore.set("proActive", true);
    return "active";
  },
  restore: async () => ((await isProActive()) ? "active" : "cancelled"),
  isProActive,
};
