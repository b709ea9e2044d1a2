import { graphemeSegments } from "unicode-segmenter/grapheme";
import { z } from "zod";
import { MAX_POLISH_LINE_LENGTH, MAX_POLISH_REPLY_LENGTH } from "../../constants/limits.js";
import { id, longText } from "../input/stored.js";

export const TEMPLATES = ["thanks", "longTime", "birthday"];

export const draftSchema = z.object({
  customerId: id,
  template: z.enum(TEMPLATES),
  text: longText,
});

/** The body of `POST /polish`, checked alike by the app and the server. */
export const polishRequestSchema = z.object({
  line: z
    .string("notText")
    .trim()
    .min(1, "required")
    .refine(
      (line) => [...line].length <= MAX_POLISH_LINE_LENGTH,
      `tooLong:${MAX_POLISH_LINE_LENGTH}`,
    ),
});

const MOST_PHRASES = 20;

/** The memo cut into phrases for her to pick from. A comma or a stop inside a number stays. */
export function memoPhrases(memo) {
  const phrases = memo.split(/[\n、。，；;！!？?／・]|[,.](?!\d)/).map((phrase) => phrase.trim());
  return [...new Set(phrases.filter(Boolean))].slice(0, MOST_PHRASES);
}

export const hasHonorific = (name) =>
  /(さん|さま|様|ちゃん|くん|君|社長|会長|部長|先生|殿)$/.test(name);

/** Adds a line above the closing one, where a personal touch reads naturally. */
export function insertSentence(draft, sentence) {
  const lines = draft.trimEnd().split("\n");
  lines.splice(lines.length > 1 ? lines.length - 1 : 1, 0, sentence);
  return lines.join("\n").trimStart();
}

/** Counts what she sees as one character, so an emoji or an accent is never cut in two. */
export function cutReply(text) {
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count++ === MAX_POLISH_REPLY_LENGTH) return text.slice(0, index);
  }
  return text;
}
