import { sha256 } from "@noble/hashes/sha2.js";
import { base32crockford } from "@scure/base";
import { Refusal } from "../errors.js";
import { tidy } from "../input/numerals.js";

export const KEY_BYTES = 16;
const CHECK_BYTES = 4;

/** Eight groups of four, in an alphabet that reads O as 0 and I or L as 1. */
export function codeOf(key) {
  const bytes = Uint8Array.of(...key, ...sha256(key).subarray(0, CHECK_BYTES));
  return base32crockford.encode(bytes).match(/.{4}/g).join("-");
}

export function keyOf(typedCode) {
  const letters = tidy(typedCode).replace(/[\s-]/g, "");
  if (!/^[0-9a-tv-z]{32}$/.test(letters)) throw new Refusal("codeMistyped", { field: "code" });

  const bytes = base32crockford.decode(letters);
  const key = bytes.slice(0, KEY_BYTES);
  if (codeOf(key).replaceAll("-", "") !== base32crockford.encode(bytes)) {
    throw new Refusal("codeMistyped", { field: "code" });
  }
  return key;
}
