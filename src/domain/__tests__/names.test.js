import { calledName, hasHonorific, nameEraser, renamedIn } from "../customers/names";
import { memoPhrases } from "../drafts";

test.each([
  [{ name: "山本さん(IT)" }, "山本さん"],
  [{ name: "【常連】 山本（IT）" }, "山本"],
  [{ name: "(IT)" }, "(IT)"],
  [{ name: "山本", reading: "やまちゃん" }, "山本"],
  [{ name: "山本", reading: "やまちゃん", draftsUseReading: true }, "やまちゃん"],
  [{ name: "山本", reading: "", draftsUseReading: true }, "山本"],
])("drafts call %j %s", (customer, name) => {
  expect(calledName(customer)).toBe(name);
});

test.each([
  ["山本", "山田", "山本さん\n山本様と", "山田さん\n山田様と"],
  ["山本", "やまちゃん", "山本さん\nまたね", "やまちゃん\nまたね"],
  ["山本社長", "山田", "山本社長\nまたね", "山田さん\nまたね"],
  ["山本さん(IT)", "山田", "山本さん(IT)さん\nまたね", "山田さん\nまたね"],
  ["田中", "山田", "先日田中さんに", "先日山田さんに"],
  ["林", "森", "林さんと小林さん", "森さんと小林さん"],
  ["久保", "久保田", "久保さんと大久保さん", "久保田さんと大久保さん"],
  ["金", "金田", "金さん\n金曜日の料金", "金田さん\n金曜日の料金"],
  ["Ken", "$& Kenji", "Hi Ken, Kent and McKen", "Hi $& Kenji, Kent and McKen"],
  ["K.*", "Kay", "Hi K.*, OK?", "Hi Kay, OK?"],
])("%s renamed %s", (before, after, draft, expected) => {
  expect(renamedIn(draft, { name: before }, { name: after })).toBe(expected);
});

test.each([
  ["田中", [], "田中と田中様、田中太郎", "…と…、田中太郎"],
  ["Ken", [], "ken, Kent", "…, Kent"],
  ["田中さん", [], "今日田中さんと田中様、田中社長", "今日…と…、…"],
  ["佐藤", [], "佐藤専務の部下", "…の部下"],
  ["田中 太郎", [], "田中さんの連れ、田中 太郎", "…の連れ、…"],
  ["久保", [], "大久保さんと久保さん", "大久保さんと…"],
  ["たかし", [], "今日はたかしさんと、友達のたかしくん", "今日は…と、友達の…"],
  ["田中", [], "同伴田中さん、21時田中さん", "同伴…、21時…"],
  ["田中 一郎", ["田中太郎"], "田中さん誕生日", "田中さん誕生日"],
  ["たか", [], "ゆたかさん", "ゆたかさん"],
  ["ドンペリ社長", [], "ドンペリ社長がドンペリ2本", "…がドンペリ2本"],
  ["Aさん", [], "a nice guy", "a nice guy"],
  ["田中", ["田中 次郎"], "田中さん、田中 次郎", "田中さん、田中 次郎"],
])("deleting %s, beside %j, turns the note %s into %s", (name, others, note, expected) => {
  const erase = nameEraser(
    { name },
    others.map((other) => ({ name: other })),
  );
  expect(erase(note)).toBe(expected);
});

test("a name with a title, or an emoji after its honorific, needs no さん", () => {
  expect(["佐藤専務", "田中さん💕", "さんま"].map(hasHonorific)).toEqual([true, true, false]);
});

test("a memo's phrases keep a dotted name whole, and have no limit", () => {
  expect(memoPhrases("・ドン・ペリニヨン\n・ゴルフ ・ 猫")).toEqual([
    "ドン・ペリニヨン",
    "ゴルフ",
    "猫",
  ]);
  expect(memoPhrases("V.S.O.P、Dr.ペッパー. Golf.")).toEqual(["V.S.O.P", "Dr.ペッパー", "Golf"]);
  expect(memoPhrases([...Array(45).keys()].join("、"))).toHaveLength(45);
});
