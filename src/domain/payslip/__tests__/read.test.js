import shared from "../../../../test/cases/payslips.json";
import { seeded } from "../../../../test/random.js";
import { readPayslip } from "../index.js";
import { readPayslipWith } from "../read.js";

const { terms } = shared;
const othersOf = (pairs) => pairs.map(([label, yen]) => ({ label, yen }));
const main = (count, yen) => ({ "count:main": count, "back:main": yen });
const inStore = (count, yen) => ({ "count:inStore": count, "back:inStore": yen });
const time = { minutes: 2430, rate: 3500, timePay: 141_750 };
const totals = { gross: 110_500, withheld: 11_282, paid: 99_218 };

test.each(shared.cases)("$name", ({ text, expected }) => {
  expect(readPayslip(text, terms)).toEqual(expected);
});

// Model-written and model-labelled, after the forms that shops send and phones copy.
const READ = [
  ["【本指名】5本 ¥10,000\r\n■場内：3本／3,000円", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["ﾄﾞﾘﾝｸﾊﾞｯｸ\t5400\nﾍｱﾒｲｸ代\t-2400", { "back:drink": 5400, "deduction:hair": 2400 }],
  ["①総支給額…110,500円\n2. 源泉 ････ 11,282\n(3)手取り→\\99,218-", totals],
  ["💰総支給 110500\n- 源泉(10.21%) △11282\n* 振込額=99218円です✨", totals],
  ["今月の総支給額は110,500円、源泉11,282円を引いて手取りは99,218円になります。", totals],
  ["総支給額110,500源泉11,282差引支給額99,218", totals],
  ["源泉15,475日払い20,000本指名5本", { withheld: 15_475, advances: 20_000, "count:main": 5 }],
  ["総支給額 - 110,500\n源泉 - 11,282\n手取り - 99,218", totals],
  ["総支給額 110.500\n源泉 11, 282\n手取り 99、218", totals],
  ['"総支給額","110,500"\n源泉,11282\n手取り;99218', totals],
  ["総支給額,源泉,手取り\n110500,11282,99218", totals],
  ["総支給額 源泉 手取り 110,500 11,282 99,218", totals],
  ["総 支 給 額 源 泉 手 取 り\n110,500 11,282 99,218", totals],
  ["| 総支給額 | 源泉 | 手取り |\n|---|---|---|\n| 110,500 | 11,282 | 99,218 |", totals],
  ["総支給額\t送り\t源泉\t手取り\n110,500\t\t11,282\t99,218", totals],
  ["総支給額|送り|源泉|手取り\n110,500|-|11,282|99,218", totals],
  ["Club Luna\nあや 様\n総支給額\n源泉(10.21%)\n手取り\n110,500\n11,282\n99,218", totals],
  ["支給\n総支給額\n控除\n源泉\n控除合計\n手取り\n110,500\n11,282\n11,282\n99,218", totals],
  ["氏名\n支給日\n総支給額\n源泉\n手取り\nあや\n6月25日\n110,500\n11,282\n99,218", totals],
  ["21:05\t店長\t総支給額 110,500\n源泉徴収税額 11,282\n手取り額 99,218\n21:06", totals],
  ["Gross pay: ¥110,500\nTAX: -¥11,282\nNet Pay 99,218 yen", totals],
  ["時給 3,500円×40.5h＝141,750円", time],
  ["基本給 40時間30分 @3,500 141,750", time],
  ["項目 数量 単価 金額\n報酬（時給） 40.5 3,500 141,750", time],
  ["勤務時間 40時間半\n時給 3,500円/h\n時給分 141,750", time],
  ["決定日給 15,000円 × 8日 = 120,000円", { days: 8, rate: 15_000, timePay: 120_000 }],
  ["氏名：あや 出勤日数：8日 労働時間：120", { days: 8, minutes: 7200 }],
  ["本指名 5 2,000 10,000\n場内指名 1,000円×3本", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["本指名 10,000円（5本）\n場内(3) 3,000", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["本指名x5 10,000\n場内 0 1,000 0", { ...main(5, 10_000), ...inStore(0, 0) }],
  ["本指名本数 5\n本指名 バック 10,000", main(5, 10_000)],
  ["本指名\n5本\n10,000円\n場内\n3\n1,000\n3,000", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["本指名 5本\n場内 3本\n10,000\n3,000", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["本指名\n場内\n5\n3\n10,000\n3,000", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["\t本指名\t場内\n本数\t5\t3\n金額\t10,000\t3,000", { ...main(5, 10_000), ...inStore(3, 3000) }],
  ["基本給\n本指名\n5本\n120,000\n10,000", { timePay: 120_000, ...main(5, 10_000) }],
  ["出勤 9日 / 40.5時間\n時給3500円 → 141,750円", { days: 9, ...time }],
  ["明日は5000円持ってきてね\n20時に3名様です", {}],
  ["本指名 5本\n総支給額\n110,500", { "count:main": 5, gross: 110_500 }],
  ["場内\t\t厚生費\t8,000", { "deduction:welfare": 8000 }],
  ["ドリンク 300×120 36,000", { "count:drink": 120, "back:drink": 36_000 }],
  ["ドリンク 120 300 36,000", { "count:drink": 120, "back:drink": 36_000 }],
  ["ボトル 85,000円 10% 8,500円\n売上 35万円", { "back:bottle": 8500, sales: 350_000 }],
  ["ボトル 2本 110,000円 バック 11,000円", { "count:bottle": 2, "back:bottle": 11_000 }],
  ["時給3000円×5時間×11日=165,000円", { rate: 3000, minutes: 3300, days: 11, timePay: 165_000 }],
  ["厚生費 1,000円/日\n振込額 40,000", { paid: 40_000 }],
  ["厚生費（1,000円×8日） 8,000\n送り 4回", { "deduction:welfare": 8000 }],
  ["日払い 6/3 10,000\n日払い 6/8 10,000\n日払い合計 20,000", { advances: 20_000 }],
  ["手取り 88,000\n小計 5,000\nバック合計 9,000\n差引支給額 88,000", { paid: 88_000 }],
  ["差引支給額 ▲1,531", { paid: -1531 }],
  ["差引支給額　ー１，５３１円", { paid: -1531 }],
  ["手取り ¥-1,531", { paid: -1531 }],
  ["手取り マイナス1,531円", { paid: -1531 }],
  ["令和9年6月分 No.1024\n期間 2027/06/01～2027/06/15\n支給日 25日\nTEL 03-1234-5678", {}],
  ["社員番号 1024\n勤務時間 20:00〜01:00\nポイント 120", {}],
];

test.each(READ)("reads %j", (text, figures) => {
  expect(readPayslip(text, terms)).toEqual({ figures, others: [] });
});

const NOT_GUESSED = [
  ["日払い 10,000\n日払い 10,000", ["日払い", 10_000], ["日払い", 10_000]],
  ["総支給額 100,000\n総支給額 110,000", ["総支給額", 100_000], ["総支給額", 110_000]],
  ["総支給額 100,000 1,200,000", ["総支給額", 100_000], ["総支給額", 1_200_000]],
  ["支給額 100,000", ["支給額", 100_000]],
  [
    "先月の手取り 90,000\n累計 総支給額 900,000",
    ["先月の手取り", 90_000],
    ["累計 総支給額", 900_000],
  ],
  ["本指名 売上 300,000\nドリンク代 800", ["本指名 売上", 300_000], ["ドリンク代", 800]],
  ["送り（遠方）\n3,000\n名 刺 代 500", ["送り(遠方)", 3000], ["名刺代", 500]],
  ["タクシー3,000\n2部手当 1,000", ["タクシー", 3000], ["2部手当", 1000]],
  ["ドリンク 120", ["ドリンク", 120]],
  ["本指名バック -2,000", ["本指名バック", 2000]],
  ["時給 141,750", ["時給", 141_750]],
  ["手取り (1,531)", ["手取り", 1531]],
  ["厚生費\n源泉\n手取り\n8,000\n99,218"],
  ["手取り 88\t000円"],
  ["源泉 1O,500"],
  ["6/15 手渡し 20,000", ["手渡し", 20_000]],
  ["日払い 10,000×2回 5,000×1回", ["日払い", 10_000], ["日払い", 5000]],
  ["10,000円 本指名\n3,000円 場内"],
  ["厚生費 8,00\n源泉 1O,000\n手取り 123456789012"],
];

test.each(NOT_GUESSED.map(([text, ...others]) => [text, others]))(
  "doesn't guess at %j",
  (text, others) => {
    expect(readPayslip(text, terms)).toEqual({ figures: {}, others: othersOf(others) });
  },
);

test.each([
  "ボトル 2本 バック 11,000円（110,000×10%）",
  "ドリンク 18杯 バック 300円×18杯",
  "本指名 10,000円 ドリンク 5,400円 バック 15,400円",
])("the bare バック of %j is left for her to place", (text) => {
  expect(readPayslip(text, terms).others).toMatchObject([{ label: "バック" }]);
});

test("her own names match, and a name that two of her items could have matches neither", () => {
  const own = {
    backs: [
      { id: "a", label: "VIP 2部" },
      { id: "b", label: "シャンパンバック" },
    ],
    deductions: [
      { id: "near", label: "送り" },
      { id: "far", label: "送迎費" },
      { id: "cards", label: "名刺" },
    ],
  };
  const text =
    "ｖｉｐ２部 2本 4,000\nシャンパン 9,000\n送迎費 2,000\n送迎 700\n名刺代 500\n同伴 3,000";
  expect(readPayslip(text, own)).toEqual({
    figures: {
      "count:a": 2,
      "back:a": 4000,
      "back:b": 9000,
      "deduction:far": 2000,
      "deduction:cards": 500,
    },
    others: othersOf([
      ["送迎", 700],
      ["同伴", 3000],
    ]),
  });
  expect(readPayslip("手取り 500", {}).figures).toEqual({ paid: 500 });
});

test("a tied label means her line, whatever else it could be", () => {
  const ties = [
    { label: "指名ﾊﾞｯｸ", key: "back:main" },
    { label: "雑 費", key: "withheld" },
  ];
  expect(readPayslipWith("指名バック 5本 10,000\n雑費 900", terms, { ties }).figures).toEqual({
    ...main(5, 10_000),
    withheld: 900,
  });
});

test("10,000 characters are read, and one more is refused", () => {
  const text = "手取り 500\n".padEnd(10_000, "あ 1,");
  expect(readPayslip(text, terms).figures).toEqual({ paid: 500 });
  expect(() => readPayslip(`${text}あ`, terms)).toThrow("payslipTooLong");
});

test("generated payslips read the same in every layout, width and style", () => {
  const LABELS = {
    timePay: ["基本給", "時間報酬", "報酬（時給）"],
    salesPay: ["折半", "歩合", "売上バック"],
    "back:main": ["本指名", "本指名バック"],
    "back:inStore": ["場内", "場内指名バック"],
    "back:drink": ["ドリンク", "ﾄﾞﾘﾝｸﾊﾞｯｸ"],
    gross: ["総支給額", "支給合計"],
    "deduction:welfare": ["厚生費", "福利厚生費"],
    "deduction:ride": ["送り", "送迎費"],
    other: ["名刺代"],
    withheld: ["源泉", "源泉徴収", "源泉所得税", "所得税"],
    advances: ["日払い", "日払", "前借り"],
    paid: ["差引支給額", "残り支給額", "手取り"],
  };
  const wide = (text) =>
    text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

  for (let seed = 0; seed < 600; seed++) {
    const { int, pick, chance } = seeded(seed);
    const keys = Object.keys(LABELS).filter((key) => key === "paid" || chance(0.6));
    const values = keys.map(() => int(1000, 400_000));
    const [bullet, minus] = [pick(["", "・", "■", "◆ "]), pick(["", "-", "▲", "△", "−"])];
    const spell = pick([String, (yen) => yen.toLocaleString("en")]);
    const dress = pick([(n) => n, (n) => `¥${n}`, (n) => `${n}円`, (n) => `${n} 円`]);
    const spaced = pick([(label) => label, (label) => [...label.normalize("NFKC")].join("　")]);
    const labels = keys.map((key) => bullet + spaced(pick(LABELS[key])));
    const figures = keys.map(
      (key, at) =>
        (/deduction|other|withheld|advances/.test(key) ? minus : "") + dress(spell(values[at])),
    );
    const pairs = (between) => labels.map((label, at) => label + between + figures[at]);
    const lines = pick([
      pairs(pick([" ", "：", "\t", "　　", " … ", ""])),
      pairs("\n"),
      [pairs(" ").join(pick(["\t", " / ", "、"]))],
      [...labels, ...figures],
      [labels.join("\t"), figures.join("\t")],
    ]);
    const opening = pick(["", "お疲れ様です！", "2027年6月分 給与明細", "6/1〜6/15 あやさん"]);
    const text = [opening, ...lines, pick(["", "ご確認ください"])].join(
      pick(["\n", "\r\n", "\n\n"]),
    );

    const { other, ...expected } = Object.fromEntries(keys.map((key, at) => [key, values[at]]));
    expect([text, readPayslip(chance(0.3) ? wide(text) : text, terms)]).toEqual([
      text,
      { figures: expected, others: other ? [{ label: "名刺代", yen: other }] : [] },
    ]);
  }
});
