// The Japanese sentence endings whose polite form is certain. They are listed word by word, since
// the letters alone can't tell a request (来てね) from a story (風邪をひいてね), or 最高だった from そだった.

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join("|")})`;

const FEELINGS = anyOf(`
  楽し たのし 嬉し うれし 美味し おいし 面白 おもしろ 懐かし なつかし 寂し さみし さびし 可愛 かわい
  会いた あいた 行きた 飲みた 話した 聞きた 食べた`);
const STATES = anyOf(`
  最高 楽しみ たのしみ 素敵 すてき ステキ 幸せ しあわせ 感激 久しぶり ひさしぶり 残念 大丈夫 心配
  あっという間 綺麗 きれい 元気 上手 初めて 誕生日 嬉しそう 楽しそう 忙しそう`);
const REQUESTS = anyOf(`
  (?:また|ぜひ|是非|いつでも|今度|絶対)(?:遊びに|飲みに|会いに|お店に)?(?:来て|きて)
  (?:また|ぜひ|是非|いつでも|今度)(?:連絡して|誘って|教えて|聞かせて|話聞かせて|話を聞かせて)
  気を[つ付]けて(?:帰って)? 頑張って がんばって ゆっくり(?:休んで|して|寝て) 楽しんで(?:きて)? 大事にして
  無理(?:は|を)?しないで 風邪を?(?:ひ|引)かないで 飲み(?:すぎ|過ぎ)ないで 忘れないで`);
const BEFORE_A_REQUEST = anyOf(`
  ^ さん 様 から ので たら 今日も 今日は 明日も 明日は これからも 仕事 出張 ゴルフ 旅行 帰り 体に 体には 体調に 体調には
  あまり あんまり`);
const HER_OWN = anyOf(`待って まって 楽しみにして たのしみにして 応援して 感謝して 祈って 願って`);
// After any other ん, でる may be 出る: もちろんでるよ.
const DOING = "[っしい]て|(?:[飲呑住休読遊喜混悩並選呼]|楽し)んで";
// After a condition, it is a regret: 来てくれたらよかったな.
const GLAD = "(?<!たら|ば)[よ良]かった";
const WHEN = anyOf(
  `今日 きょう 昨日 きのう 昨夜 今夜 先日 先週 この前 この間 こないだ さっき 先程 先ほど 今年 去年`,
);

const INVITATIONS = {
  飲もう: "飲みましょう",
  行こう: "行きましょう",
  会おう: "会いましょう",
  話そう: "話しましょう",
  歌おう: "歌いましょう",
  遊ぼう: "遊びましょう",
  食べよう: "食べましょう",
  しよう: "しましょう",
};

const ending = (kind, pattern, polite) => ({ kind, pattern: new RegExp(`${pattern}$`), polite });

// After another は or a の, the greeting is being talked about: 好きな言葉はありがとう.
const SAID = `(?<![のは]|という|っていう|より)|(?<=${WHEN}は)`;

/**
 * A `greeting` or a `request` can only end a sentence, and so can a `remark`, by its ね or よ. A
 * `plain` form may also lead into a noun, or ask. `asks` is certain only before a question mark, and
 * a `parting` only as the last words: おやすみ、取れたよ is a day off.
 */
export const ENDINGS = [
  ending("greeting", `(?:${SAID})ありがとう?ね?`, "ありがとうございます"),
  ending("greeting", `(?:${SAID})おめでとう?`, "おめでとうございます"),
  ending("greeting", "(?<=^|[てで])ごめんね?", "ごめんなさい"),
  ending("greeting", `(?<=${WHEN}は)ごめんね`, "ごめんなさい"),
  ending(
    "greeting",
    "(?<=^|これからも|今年も|来年も|今後とも|また)よろしくね?",
    "よろしくお願いします",
  ),
  ending("greeting", "(お疲れ|おつかれ)(様|さま)", "$1$2です"),
  ending("greeting", "(ごちそう|ご馳走)(様|さま)", "$1$2でした"),
  ending("greeting", "(?<=^|さん)おはよう?", "おはようございます"),
  ending("parting", "^おやすみ", "おやすみなさい"),
  ending("request", `(?<=${BEFORE_A_REQUEST})(${REQUESTS})ね`, "$1くださいね"),
  ending(
    "remark",
    `(${anyOf(Object.keys(INVITATIONS).join(" "))})([ねよ])`,
    (_, verb, mark) => INVITATIONS[verb] + mark,
  ),
  ending("remark", `(${DOING})い?る(よね|[ねよ])`, "$1います$2"),
  ending("remark", `(${FEELINGS}(?:い|かった)|${GLAD})(?:(よね|[ねよ])|な[あぁ]?)`, "$1です$2"),
  ending("remark", `(${STATES})だった(よね|[ねよ])`, "$1でした$2"),
  ending("remark", `(${STATES})だ(よね|[ねよ])`, "$1です$2"),
  ending("plain", `(${FEELINGS}(?:い|かった)|[よ良]かった)`, "$1です"),
  ending("plain", `(${STATES})だった`, "$1でした"),
  ending("plain", `(${HER_OWN})い?る`, "$1います"),
  ending("asks", `(${DOING})い?る`, "$1います"),
];

const STRESSED = `(?=${FEELINGS}|${STATES}|ありがと|[よ良]かった)`;

/** Casual words that mean the same in polite speech, but only before what they stress. */
export const ADVERBS = [
  [
    new RegExp(`(?:めっちゃ|めちゃくちゃ|めちゃめちゃ|すっごく)(?!ありがと)${STRESSED}`, "g"),
    "とても",
  ],
  [new RegExp(`(?:ほんとに|ほんまに|マジで|まじで)${STRESSED}`, "g"), "本当に"],
];
