const WORDS = {
  thx: "thank you",
  thanks: "thank you",
  u: "you",
  ur: "your",
  pls: "please",
  plz: "please",
  gonna: "going to",
  wanna: "want to",
  yeah: "yes",
  tmrw: "tomorrow",
  i: "I",
  im: "I'm",
  dont: "don't",
  cant: "can't",
};
const CASUAL = new RegExp(
  `(?<![\\w.'’-]|many )(${Object.keys(WORDS).join("|")})(?![\\w-]|\\.\\w)`,
  "gi",
);

export function polishEnglish(line) {
  const text = line
    .replace(/ (lol|haha+)$/i, "")
    .replace(CASUAL, (word) => WORDS[word.toLowerCase()])
    .replace(/ ([,.!?])/g, "$1")
    .replace(/([,!?])\1+/g, "$1")
    .replace(/([,!?])(?=[a-z])/gi, "$1 ")
    .replace(/(^|[!?] |\w\w\. )([a-z])/g, (_, before, letter) => before + letter.toUpperCase());
  return /[\p{L}\p{N}]$/u.test(text) ? `${text}.` : text;
}
