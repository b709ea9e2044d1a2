const MARKS = { "!": "！", "?": "？", ",": "、", ".": "。", "~": "〜" };

const WORDS = [
  [/めっちゃ|めちゃくちゃ|すっごく/g, "とても"],
  [/ほんとに|ほんまに|マジで|まじで/g, "本当に"],
  [/やっぱり?/g, "やはり"],
];

// The first that matches a sentence's end applies. Only endings whose polite form doesn't depend
// on the verb's class are here: a wrong conjugation is worse than a casual one.
const ENDINGS = [
  [/(です|ます|でした|ました|ません|ください|ましょう|なさい)[ねよか]?$/, "$&"],
  [/ありがとう?ね?$/, "ありがとうございます"],
  [/おめでとう?$/, "おめでとうございます"],
  [/ごめんね?$/, "ごめんなさい"],
  [/よろしくね?$/, "よろしくお願いします"],
  [/(お疲れ|おつかれ)(様|さま)?$/, "お疲れさまです"],
  [/([っしいき見来]て|[んい]で)い?る([ねよ]?)$/, "$1います$2"],
  [/([っしいき見来せけ]て|[んい]で)ね$/, "$1くださいね"],
  [/しよう?([ねよ]?)$/, "しましょう$1"],
  [/行こう?([ねよ]?)$/, "行きましょう$1"],
  [/飲もう?([ねよ]?)$/, "飲みましょう$1"],
  [/会おう?([ねよ]?)$/, "会いましょう$1"],
  [/だった([ねよ]?)$/, "でした$1"],
  [/(?<![んい])だ([ねよ]|よね)$/, "です$1"],
  [/((?:し|よ|良|すご|凄|面白|早|な|た)かった|しい|たい)([ねよ]?)な?$/, "$1です$2"],
];

function polishSentence(sentence) {
  const [, body, tail] = /^(.*?)((?:[ー〜]*[^\p{L}\p{N}]*))$/u.exec(sentence);
  const ending = ENDINGS.find(([pattern]) => pattern.test(body));
  if (!ending) return /[\p{L}\p{N}]$/u.test(sentence) ? `${sentence}。` : sentence;

  const closing = tail.replace(/^[ー〜]+/, "") || "。";
  const polite = body.replace(...ending);
  const asks = closing.startsWith("？") && /(です|ます|でした)$/.test(polite);
  return `${polite}${asks ? "か" : ""}${closing}`;
}

export function polishJapanese(line) {
  const spaced = line
    .replace(/[!?~]|(?<![\w])[,.]|[,.](?![\w])/g, (mark) => MARKS[mark])
    .replace(/ (?![\w])|(?<![\w]) /g, "")
    .replace(/([！？、。])\1+/g, "$1")
    .replace(/(?<=[ぁ-ん])(w+|笑|\(笑\))$/, "");
  const worded = WORDS.reduce((text, [casual, polite]) => text.replace(casual, polite), spaced);
  return worded
    .split(/(?<=[。！？])(?=[\p{L}\p{N}])/u)
    .map(polishSentence)
    .join("");
}
