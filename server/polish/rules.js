import { englishEdits } from "./english.js";
import { japaneseEdits } from "./japanese.js";

const JAPANESE = /[\p{Script=Hiragana}\p{Script=Han}]/u;

// Nothing in brackets is touched (a kaomoji, an aside), nor what she quotes, nor an address or tag.
// An unclosed bracket runs to the end, so no pattern here goes back over the line.
const BRACKETED = /[(（][^)）]*[)）]?/g;
const QUOTED = /「[^」]*」?|『[^』]*』?|["“][^"”]*["”]?/g;
const ADDRESS = /(?::\/\/|\.[a-z]|[@＠#＃]|id[:：] ?)\S*/gi;

/** The line at the same length, with what must stay as symbols or letters that no rule knows. */
const masked = (line) =>
  line
    .replace(QUOTED, (span) => "x".repeat(span.length))
    .replace(BRACKETED, (span) => "*".repeat(span.length))
    .replace(ADDRESS, (span) => "x".repeat(span.length));

/**
 * Makes polite the few phrases whose polite form is certain. It understands nothing, so all the
 * rest comes back exactly as she wrote it. An edit is `{ start, end, text }`; they come in order.
 */
export function polishByRules(line) {
  const open = masked(line);
  let [polished, from] = ["", 0];
  for (const { start, end, text } of (JAPANESE.test(open) ? japaneseEdits : englishEdits)(open)) {
    polished += line.slice(from, start) + text;
    from = end;
  }
  return polished + line.slice(from);
}
