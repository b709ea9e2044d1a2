// A save is dozens of trips to SQLite, and each waits behind whatever React is drawing. So work
// that she hasn't asked for doesn't start during one.

let running = 0;

export async function whileBusy(work) {
  running++;
  try {
    return await work();
  } finally {
    running--;
  }
}

/** Runs `work` in `ms`, or at the first multiple of `ms` when no action is running. Gives a cancel. */
export function whenNotBusy(ms, work) {
  const timer = setInterval(() => {
    if (running > 0) return;
    clearInterval(timer);
    work();
  }, ms);
  return () => clearInterval(timer);
}
