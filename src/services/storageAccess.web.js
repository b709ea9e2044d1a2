import { Refusal } from "../domain/errors";

let claim = null;

/** A second tab would break the store, so it waits until the first has closed. */
export function claimStorage(onWait) {
  // Over plain HTTP a browser has no locks, no file store and no cipher.
  if (!isSecureContext) throw new Refusal("insecureAddress");
  claim ??= new Promise((claimed) => {
    const holdForever = () => new Promise(() => claimed());
    navigator.locks.request("pay-note-database", { ifAvailable: true }, (lock) => {
      if (lock) return holdForever();
      onWait();
      navigator.locks.request("pay-note-database", holdForever);
    });
    // Asks the browser not to clear her records when the disk runs low.
    navigator.storage.persist();
  });
  return claim;
}
