/** A refusal she can act on. `code` names a message under `errors` in the locales. */
export class Refusal extends Error {
  constructor(code, { field, cause, ...details } = {}) {
    super(code, { cause });
    this.name = "Refusal";
    this.code = code;
    this.field = field;
    this.details = details;
  }
}

const isDiskFull = (error) =>
  Boolean(error) &&
  (/ENOSPC|no space left|disk is full|not enough space|quota/i.test(error.message) ||
    isDiskFull(error.cause));

/** Any error as a refusal: itself, a full disk, or else `code`. */
export function refusalOf(error, code) {
  if (error instanceof Refusal) return error;
  return new Refusal(isDiskFull(error) ? "diskFull" : code, { cause: error });
}

const isBug = (error) =>
  Boolean(error) && (["TypeError", "ReferenceError"].includes(error.name) || isBug(error.cause));

/** Anything but a refusal or a full disk. A refusal counts too when a bug caused it. */
export const isUnexpected = (error) =>
  error instanceof Refusal ? isBug(error.cause) : !isDiskFull(error);
