/** The storage of the phone that a test is holding. `phone.js` swaps it. */
export const device = {
  sqlite: null,
  settings: null,
  secrets: null,
  failWhen: null,
  queries: 0,
  openStatements: 0,
};

/** Lets a test fail any one step: `device.failWhen = (step) => error or nothing`. */
export function step(name) {
  const error = device.failWhen?.(name);
  if (error) throw error;
}
