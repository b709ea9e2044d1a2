import { ADVERBS, ENDINGS } from "./endings.js";

const PHRASE = /([\p{L}\p{N}]+)([^\p{L}\p{N}]*)/gu;
const LONGEST_ENDING = 24;

const STOP = /[。．！!？?\n]/;
const QUESTION = /[？?❓❔⁉]/;
const COMMA = /[、，,]/;
// Asks, with or without a question mark.
const QUESTION_WORD =
  /何|なに|なんで|なぜ|誰|だれ|どこ|どれ|どっち|どんな|どう(?!も|ぞ)|いつ(?!も|でも|か)/;
// With a subject or a time gone by, 〜てね tells a story.
const STORY =
  /(?<!あり)が(?!んば)|私|わたし|あたし|昨日|きのう|昨夜|先週|先月|先日|この前|この間|こないだ|さっき|去年|昔/;
const GOES_ON_WITH_A_STORY = /^(?:やっと|ようやく|それで|そしたら|おかげで|結局)/;
// What came before was someone's words, or a word that she is talking about.
const QUOTES =
  /^(?:って|っと|と(?!っ?ても|ころで|りあえず)|なんて|だって|とか|の(?![んみ])|を|が(?!んば)|じゃな|だけ|より|みたい|で[すし])/;
const OPENS_A_SENTENCE = /^(?:また|今度|次は|ありがと|おやすみ|気を[つ付]けて|これからも)/;

/** A run of letters, as its words and what trails them: a laugh, or a drawn-out vowel. */
function phraseOf({ 1: letters, 2: gap, index }) {
  let length = letters.length;
  while (length > 0 && "wｗ笑ー".includes(letters[length - 1])) length--;
  const [words, trail] = [letters.slice(0, length), letters.slice(length)];
  return { words, gap: trail + gap, start: index };
}

/** The kinds of ending that are certain here. `sentence` is all of it so far. */
function kindsAt({ gap }, sentence, next) {
  if (QUESTION.test(gap)) return ["plain", "asks"];
  if (COMMA.test(gap) && !STOP.test(gap)) return ["greeting"];
  if (QUESTION_WORD.test(sentence)) return ["greeting"];
  const hasEnded = !next || STOP.test(gap) || OPENS_A_SENTENCE.test(next.words);
  const isStory = STORY.test(sentence) || GOES_ON_WITH_A_STORY.test(next?.words ?? "");
  return ["greeting", "remark", !isStory && "request", hasEnded && "plain", !next && "parting"];
}

function endingOf(phrase, sentence, next) {
  // An ending lies within one phrase, and what may come before it is asked of the whole sentence.
  const ends = [phrase.words, sentence].map((text) => text.slice(-LONGEST_ENDING));
  const ending = ENDINGS.find(({ pattern }) => ends.every((end) => pattern.test(end)));
  return ending && kindsAt(phrase, sentence, next).includes(ending.kind) ? ending : null;
}

function editOf({ words, gap, start }, { pattern, polite }, isLast) {
  // Up to the last x, the letters may stand for a quotation or an address.
  const from = words.lastIndexOf("x") + 1;
  const reword = (text, [casual, word]) => text.replace(casual, word);
  const worded = ADVERBS.reduce(reword, words.slice(from));
  const asks = QUESTION.test(gap) ? "か" : "";
  // A drawn-out vowel goes with the casual ending, unless it may be the arm of a kaomoji.
  const drawl = /^[ー〜～]*(?=$|[。！？ 　])/.exec(gap)?.[0] ?? "";
  const stop = isLast && drawl === gap ? "。" : "";
  const text = worded.replace(pattern, polite) + asks + stop;
  return { start: start + from, end: start + words.length + drawl.length, text };
}

/** Rewrites each sentence that has one of the known endings, and no other. */
export function japaneseEdits(line) {
  const phrases = [...line.matchAll(PHRASE)].map(phraseOf);
  const edits = [];
  let sentence = "";
  for (const [index, phrase] of phrases.entries()) {
    const next = phrases[index + 1];
    // There is no telling where the quotation began.
    if (next && QUOTES.test(next.words)) return [];
    sentence += phrase.words;
    const ending = endingOf(phrase, sentence, next);
    if (ending) edits.push(editOf(phrase, ending, !next));
    if (ending || STOP.test(phrase.gap)) sentence = "";
  }
  return edits;
}
