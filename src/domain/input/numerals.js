/** One spelling for what a Japanese or an English keyboard produces. */
export const tidy = (text) =>
  text
    .normalize("NFKC")
    .replace(/[−ー‐–—]/g, "-")
    .replace(/、/g, ",")
    .replace(/。/g, ".")
    .toLowerCase()
    .trim();

const NUMERAL = /^(\d+|\d{1,3}(?:[, ]\d{3})+)?(?:\.(\d+))?$/;

/**
 * Reads a decimal numeral as a whole number of 10^-places, by moving digits and never through a
 * fraction. A separator must mark thousands: "1,50" is more likely a slip than 150.
 */
export function readNumeral(text, places) {
  if (/^-\s*[\d.]/.test(text)) return { error: "negative" };
  const match = text === "" ? null : NUMERAL.exec(text);
  if (!match) return { error: /^[\d,]*,[\d,]*$/.test(text) ? "misplacedComma" : "notANumber" };

  // Some countries write fifteen thousand as "15.000".
  if (places === 0 && match[2]?.length === 3) return { error: "notWhole" };
  const fraction = (match[2] ?? "").replace(/0+$/, "");
  if (fraction.length > places) return { error: places === 2 ? "twoDecimals" : "notWhole" };
  return { value: Number((match[1] ?? "0").replace(/\D/g, "") + fraction.padEnd(places, "0")) };
}

/** With commas. `toLocaleString` would load the locale data during a tap. */
export const formatNumber = (number) =>
  String(number).replace(/(?<!\.\d*)\B(?=(\d{3})+(?!\d))/g, ",");
