import { Refusal } from "../domain/errors";
import { billing } from "../services/billing";
import { createSignal } from "../services/signal";
import { withDeadline } from "./deadline";

const STORE_TIMEOUT_MS = 15_000;
// A purchase waits for her to confirm it in the store's own sheet.
const PURCHASE_TIMEOUT_MS = 120_000;

const activations = createSignal();

async function askStore(ms, ask) {
  const answer = await withDeadline(ms, ask).catch((cause) => {
    throw new Refusal("storeFailed", { cause });
  });
  if (answer === "error") throw new Refusal("storeFailed");
  if (answer === "active") activations.announce();
  return answer;
}

export const proApi = {
  isActive: () => billing.isProActive(),
  price: () => askStore(STORE_TIMEOUT_MS, () => billing.getPrice()),
  buy: () => askStore(PURCHASE_TIMEOUT_MS, () => billing.buy()),
  restore: () => askStore(STORE_TIMEOUT_MS, () => billing.restore()),
  onActivate: activations.subscribe,
};
