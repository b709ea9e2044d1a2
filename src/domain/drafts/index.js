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

// A comma or a stop inside a number stays, and so does a dot inside a name: ドン・ペリニヨン, V.S.O.P.
const BETWEEN_PHRASES = /[\n、。，；;！!？?／]|,(?!\d)|\.(?!\S)|(?<!\S)・|・(?!\S)/;

/** The memo cut into phrases for her to pick from. */
export function memoPhrases(memo) {
  const phrases = memo.split(BETWEEN_PHRASES).map((phrase) => phrase.replace(/^・/, "").trim());
  return [...new Set(phrases.filter(Boolean))];
}

/** Adds a line above the closing one, where a personal touch reads naturally. */
export function insertSentence(draft, sentence) {
  const lines = draft.trimEnd().split("\n");
  lines.splice(lines.length > 1 ? lines.length - 1 : 1, 0, sentence);
  return lines.join("\n").trimStart();
}

export const removeSentence = (draft, sentence) =>
  draft
    .split("\n")
    .filter((line) => line !== sentence)
    .join("\n");

/** Counts what she sees as one character, so an emoji or an accent is never cut in two. */
export function cutReply(text) {
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count++ === MAX_POLISH_REPLY_LENGTH) return text.slice(0, index);
  }
  return text;
}
