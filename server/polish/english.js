const SPELLINGS = new Map(
  Object.entries({
    thx: "thanks",
    thanx: "thanks",
    pls: "please",
    plz: "please",
    tmrw: "tomorrow",
    tonite: "tonight",
    gonna: "going to",
    dont: "don't",
    didnt: "didn't",
    cant: "can't",
    "i'm": "I'm",
    "i'll": "I'll",
    "i've": "I've",
  }),
);

const BEFORE_YOU = /^(see|seeing|miss|missed|thank|hope|love|meet|meeting)$/i;
const AFTER_I =
  /^(am|was|had|have|will|hope|miss|love|loved|really|enjoyed|can|cant|can't|dont|don't)$/;
// "Thanks to you" and "thanks a lot" have no such form.
const AFTER_THANK_YOU = /^(for|so|again)$/i;
// Any other first word may be a name or an id, which a capital would change.
const OPENERS = /^(thanks?|see|please|hope|come|it|let's|have|happy|take|looking|can't|don't)\b/;

/** A whole word between spaces, with the punctuation that follows it. */
const wordsOf = (line) =>
  [...line.matchAll(/\S+/g)].map(({ 0: token, index }) => {
    const [, word = "", mark = ""] = /^([a-z']+)([,.!?]*)$/i.exec(token) ?? [];
    return { word, mark, start: index };
  });

function spellingOf({ word, mark }, before, after) {
  if (word === "u" && !before?.mark && BEFORE_YOU.test(before?.word)) return "you";
  if (word === "i" && !mark && AFTER_I.test(after?.word)) return "I";
  // Past the start of a sentence, a capital may make it a name.
  const opens = !before || /[.!?]/.test(before.mark);
  const lower = opens ? word[0].toLowerCase() + word.slice(1) : word;
  const spelled = SPELLINGS.get(lower) ?? lower;
  const isThankYou =
    spelled === "thanks" && opens && (mark || !after || AFTER_THANK_YOU.test(after.word));
  const text = isThankYou ? "thank you" : spelled;
  const hasCapital = lower !== word || (!before && OPENERS.test(text));
  return hasCapital ? text[0].toUpperCase() + text.slice(1) : text;
}

/** Spells out the abbreviations that have only one reading. */
export const englishEdits = (line) =>
  wordsOf(line).flatMap((each, index, words) => {
    const { word, start } = each;
    const text = word && spellingOf(each, words[index - 1], words[index + 1]);
    return text === word ? [] : [{ start, end: start + word.length, text }];
  });
