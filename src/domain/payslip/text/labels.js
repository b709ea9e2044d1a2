import { isAmount } from "./readings.js";
import { COLUMN_HEADING, MONEY_ENDING, NOT_MONEY, SECTION_HEADING } from "./usualNames.js";
import { spellingOf } from "./vocabulary.js";

// "福 利 厚 生 費 合 計" is seven words.
const MOST_WORDS_IN_A_LABEL = 10;
const NAME_FOLLOWS = /^(?:氏名|お?名前|源氏名|キャスト名?|店名|店舗名?|担当|name)$/;
const CHATTER = /^(?:[ぁ-ゖ]|(?:です|でした|になります|となります|なので|ですが)[ぁ-ゖ]*)$/;

function textOf(line, start, end) {
  const text = line.slice(start, end);
  const closing = text.lastIndexOf("(") > text.lastIndexOf(")") ? ")" : "";
  const isSpacedOut = /^\S(?: +\S)+$/.test(text);
  return (text.replace(/\s+/g, isSpacedOut ? "" : " ") + closing).replace(/(..)[はが]$/, "$1");
}

/** The label that `words` (or labels) of one line make together. */
export function labelOf(words, vocabulary) {
  const [{ line, start, cell }, { end }] = [words[0], words.at(-1)];
  const spelling = words.map((word) => word.spelling).join("");
  const meaning = vocabulary.meaningOf(spelling);
  const isNotMoney = !meaning && NOT_MONEY.test(spelling);
  return {
    line,
    start,
    end,
    cell,
    spelling,
    meaning,
    isNotMoney,
    text: textOf(line.text, start, end),
    // Anything else may be a title, a name or a greeting, which no figure belongs to.
    needsFigure:
      !SECTION_HEADING.test(spelling) &&
      (meaning !== null || (!isNotMoney && MONEY_ENDING.test(spelling))),
  };
}

/** How many of `words`, from `first`, make one label. */
function lengthAt(words, first, vocabulary) {
  const run = words.slice(first, first + MOST_WORDS_IN_A_LABEL);
  const inCell = run.filter((word) => word.cell === run[0].cell);
  const gapBefore = (at) => run[0].line.text.slice(inCell[at - 1].end, inCell[at].start);

  let length = inCell.length;
  const spelt = () => inCell.slice(0, length).reduce((text, word) => text + word.spelling, "");
  while (length > 0 && !vocabulary.meaningOf(spelt())) length -= 1;
  const isKnown = length > 0;

  // A note in brackets belongs to its label, as do the rest of "名 刺 代" and of "Dress rental".
  const belongs = (at) =>
    /^(?: ?\(|[・&/-])$/.test(gapBefore(at)) ||
    (!isKnown && inCell[at].spelling.length === 1 && inCell[at - 1].spelling.length === 1) ||
    (!isKnown &&
      gapBefore(at) === " " &&
      /^[a-z]+$/.test(inCell[at - 1].spelling + inCell[at].spelling));
  length = Math.max(1, length);
  while (length < inCell.length && belongs(length)) length += 1;
  return length;
}

function labelsIn(words, vocabulary) {
  const labels = [];
  let nameFollows = false;
  for (let first = 0; first < words.length;) {
    const length = lengthAt(words, first, vocabulary);
    const label = labelOf(words.slice(first, first + length), vocabulary);
    first += length;

    const { spelling, meaning } = label;
    const isFiller = !meaning && (COLUMN_HEADING.test(spelling) || CHATTER.test(spelling));
    const opensAnother =
      first < words.length && !meaning?.key && (SECTION_HEADING.test(spelling) || label.isNotMoney);
    if (!isFiller && !opensAnother && !(nameFollows && !meaning)) labels.push(label);
    nameFollows = NAME_FOLLOWS.test(spelling);
  }
  return labels;
}

/** In "ボトル 110,000 バック 11,000" the first amount is the price, and the second what it pays. */
function withBackJoined(stretches) {
  const [item, back, ...more] = stretches;
  const isItsBack =
    more.length === 0 &&
    back?.figures.length === 1 &&
    /^(?:バック|back)$/.test(back.labels.map(({ spelling }) => spelling).join("")) &&
    item.labels.at(-1)?.meaning?.key?.startsWith("back:") &&
    item.figures.some(isAmount);
  if (!isItsBack) return stretches;
  const paid = { ...back.figures[0], isResult: true, continues: true };
  return [{ ...item, figures: [...item.figures, paid] }];
}

/** A line as its stretches of `{ labels, figures }`. Only the first can be without labels. */
export function stretchesOf(line, vocabulary) {
  const stretches = [];
  let words = [];
  const close = () => {
    const labels = labelsIn(words, vocabulary);
    if (labels.length > 0) stretches.push({ labels, figures: [] });
    words = [];
  };
  for (const token of line.tokens) {
    if (token.word) words.push({ ...token, line, spelling: spellingOf(token.word) });
    else {
      close();
      if (stretches.length === 0) stretches.push({ labels: [], figures: [] });
      stretches.at(-1).figures.push(token);
    }
  }
  close();
  return withBackJoined(stretches);
}
