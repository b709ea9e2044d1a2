import { MAX_YEN } from "../../constants/limits.js";
import { readNumeral, tidy } from "../input/numerals.js";

const PARTS = /^(?:([^万千]*)万)?(?:([^万千]*)千)?([^万千]*)$/;
const PLACES = [4, 3, 0];

/** `{ value }`, with `null` for a blank, or `{ error }` naming why it isn't an amount. */
export function parseYen(text) {
  const typed = tidy(text);
  if (typed === "") return { value: null };

  // A Japanese keyboard's yen key gives a backslash, and payslips write "¥3,000-".
  const bare = typed.replace(/^(-?)\s*[¥\\]/, "$1").replace(/(円|yen|-)$/, "");
  const parts = PARTS.exec(bare.trim());
  if (!parts || parts[0] === "") return { error: "notANumber" };

  let value = 0;
  let room = Infinity;
  for (const [index, places] of PLACES.entries()) {
    const part = parts[index + 1]?.trim();
    if (part === undefined || (part === "" && places === 0)) continue;
    const read = readNumeral(part === "" && places === 3 ? "1" : part, places);
    if (read.error) return read;
    // "3万5" is spoken for 35,000 but written for 30,005, and "1万20000" is a slip.
    const unclear = room < Infinity && (read.value >= room || (places === 0 && part.length === 1));
    if (unclear) return { error: "unclearAmount" };
    value += read.value;
    room = 10 ** places;
  }
  return value > MAX_YEN ? { error: "amountTooLarge" } : { value };
}
