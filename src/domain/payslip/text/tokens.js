import { figureAt, LETTER, matchAt, sticky } from "./figures.js";

/** One spelling for what phones, spreadsheets and photos give. */
export const normalised = (text) =>
  text
    .replace(/[①-⒛❶-➓]|\d\ufe0f?\u20e3/g, " ")
    .replace(/(\d)[\u00a0\u2009\u202f](?=\d{3}(?!\d))/g, "$1,")
    .normalize("NFKC")
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff\ufe0f]/g, "")
    .replace(/[−‐‑‒–—―➖]/g, "-")
    .replace(/[✕✖╳]/g, "×")
    .replace(/〜/g, "~");

const WEEKDAY = "(?: ?\\([月火水木金土日](?:曜日?)?\\))?";
const DATE =
  "(?:(?:令和|平成|r)? ?\\d{1,4} ?年度?(?: ?\\d{1,2} ?月(?: ?\\d{1,2} ?日(?!払))?)?" +
  "|\\d{1,2} ?月(?: ?\\d{1,2} ?日)?|r?\\d{1,4}[/.-]\\d{1,2}[/.-]\\d{1,2}(?![\\d,])" +
  `|\\d{1,4}/\\d{1,2}(?![\\d,.本杯回h時]))${WEEKDAY}`;
const MONTH =
  "(?:jan|feb|mar|apr|may|june?|july?|aug|sep|oct|nov|dec)(?:[a-z]{0,4}(?:ary|ber)|ch|il|ust)?";

// Numbers that are no figure of pay: dates, times of day, phone numbers and the like.
const NOT_A_FIGURE = sticky(
  [
    `${DATE}(?: ?[~-] ?(?:${DATE}|\\d{1,2}日?(?![\\d,])|末日?))?(?:[前後]半|度)?(?:分|締め?)?`,
    "\\d{1,2}日? ?~ ?(?:\\d{1,2}日|末日?)分?|\\d{1,2}日(?:締め?|払い|まで|から)",
    "\\d{1,2}(?::\\d\\d|時) ?[~-] ?翌?\\d{1,2}(?::\\d\\d|時)|\\d{1,2}時(?![間給])(?:\\d{1,2}分|半)?",
    "0\\d{1,4}-\\d{1,4}-\\d{3,4}|〒 ?\\d{3}-\\d{4}|(?:no\\.? ?|#|t(?=\\d{13}))\\d+|https?://\\S+",
    `(?:\\d{1,2} )?${MONTH}\\.? (?:\\d{1,2}, )?(?:20\\d\\d|\\d{1,2})(?![\\d,])`,
  ].join("|"),
);

// A list's number, or the time and sender that a chat's saved history puts before a message.
const LINE_OPENING = new RegExp(
  `^(?: *(?:\\(\\d{1,2}\\)|\\d{1,2}[.)、]) ?(?=[${LETTER}])|\\d{1,2}:\\d\\d\\t[^\\t\\d]+\\t)`,
  "i",
);
const WORD = sticky(
  `(?:\\d{1,2}(?=部|次会|周年))?(?:(?!マイナス ?[¥\\d]|(?<![ァ-ヺ])ー ?[¥\\d]|(?<![a-z])x ?[¥\\d])[${LETTER}])+`,
);
const LEADER = sticky("[-ー]{2,}|[.・=*_]{2,}");
const NOTHING = sticky(`(?:[-ー]|なし|無し)(?![${LETTER}])`);
// The O of "1O,500" is a misread 0, and ends no cell.
const CSV = new RegExp(
  `[${LETTER}"](?<!\\d[oil]{1,3}),["\\d-]|^\\d+,(?:\\d{1,2}|\\d{4,})(?:,|$)|^\\d{4,},`,
  "i",
);

function tokensOf(line, ownNames) {
  const tokens = [];
  const isCsv = CSV.test(line);
  let index = LINE_OPENING.exec(line)?.[0].length ?? 0;
  let cell = 0;
  let cellIsEmpty = false;
  let operator = null;

  const skip = (pattern) => pattern && matchAt(pattern, line, index) && (index = pattern.lastIndex);
  const add = (token) => {
    tokens.push({ ...token, cell });
    cellIsEmpty = false;
    operator = null;
  };
  const addWord = (start) => add({ word: line.slice(start, index), start, end: index });

  while (index < line.length) {
    const start = index;
    if (skip(ownNames)) addWord(start);
    else if (skip(NOT_A_FIGURE) || skip(LEADER)) cellIsEmpty = false;
    else if (line[index] === " ") index += 1;
    else if (/\d/.test(line[index]) && skip(WORD)) addWord(start);
    else {
      const figure = figureAt(line, index, isCsv);
      if (figure) {
        index = figure.end;
        const previous = tokens.at(-1);
        // "88;000" was one number, and its first half is no figure.
        if (figure.isRemnant && previous?.unit === null) previous.unit = "blank";
        const follows = operator !== null && previous !== undefined && !previous.word;
        if (follows && operator === "×") previous.isFactor = true;
        add({
          ...figure,
          isFactor: figure.isFactor || operator === "×" || operator === "@",
          isResult: follows && operator === "=",
          continues: follows || (previous?.isFactor && previous.cell === cell),
          inBrackets: line[start - 1] === "(" && line[index] === ")",
        });
      } else if (skip(NOTHING)) add({ unit: "blank" });
      else if (skip(WORD)) addWord(start);
      else {
        const character = line[index++];
        if (/[×x*]/i.test(character)) operator = "×";
        else if (/[@=]/.test(character)) operator = character;
        else if (/[\t|│┃;,]/.test(character)) {
          if (cellIsEmpty || (start === 0 && character === "\t"))
            add({ unit: "blank", isGap: true });
          cell += 1;
          cellIsEmpty = true;
        }
      }
    }
  }
  if (cellIsEmpty && line.endsWith("\t")) add({ unit: "blank", isGap: true });
  return tokens;
}

/**
 * Each line's words (`{ word, start, end }`) and figures, with the table `cell` that each is in.
 * `ownNames` matches her names that have digits in them, which would otherwise read as figures.
 */
export const linesOf = (text, ownNames) =>
  normalised(text)
    .split(/[\n\r\v\f\u0085\u2028\u2029]+/)
    .map((line) => ({ text: line, tokens: tokensOf(line, ownNames) }));
