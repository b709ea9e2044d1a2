import { calledName, renamedIn, spellingsOf, withoutNames } from "../customers/names";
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
  ["金", "金田", "金さん\n金曜日の料金", "金田さん\n金曜日の料金"],
  ["Ken", "$& Kenji", "Hi Ken, Kent and McKen", "Hi $& Kenji, Kent and McKen"],
  ["K.*", "Kay", "Hi K.*, OK?", "Hi Kay, OK?"],
])("%s renamed %s", (before, after, draft, expected) => {
  expect(renamedIn(draft, { name: before }, { name: after })).toBe(expected);
});

test("a name leaves a note, and longer names stay", () => {
  expect(withoutNames("田中と田中様、田中太郎、ken, Kent", ["田中", "Ken"])).toBe(
    "…と…様、田中太郎、…, Kent",
  );
});

test("a name saved with its honorific leaves a note under any other", () => {
  const names = spellingsOf({ name: "田中さん", reading: "" });
  expect(withoutNames("今日田中さんと田中様、田中社長", names)).toBe("今日…と…様、…社長");
});

test("a memo's phrases keep a dotted name whole, and have no limit", () => {
  expect(memoPhrases("・ドン・ペリニヨン\n・ゴルフ ・ 猫")).toEqual([
    "ドン・ペリニヨン",
    "ゴルフ",
    "猫",
  ]);
  expect(memoPhrases([...Array(45).keys()].join("、"))).toHaveLength(45);
});
