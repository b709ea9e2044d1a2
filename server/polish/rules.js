import { polishEnglish } from "./english.js";
import { polishJapanese } from "./japanese.js";

const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

/** Tidies spacing and punctuation, and makes casual endings polite. It understands nothing. */
export function polishByRules(line) {
  // NFKC would turn an ellipsis into three stops.
  const tidy = line
    .replace(/[^…]+/g, (run) => run.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim();
  return (JAPANESE.test(tidy) ? polishJapanese : polishEnglish)(tidy) || tidy;
}
