import * as fc from "fast-check";
import amounts from "../../../test/cases/amounts.json";
import { codeOf, keyOf } from "../backup/recoveryCode";
import { cutReply, insertSentence, memoPhrases } from "../drafts";
import { parseClock, parseCount, parseHours, parsePercent } from "../input/parsers";
import { parseYen } from "../money";

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

test.each(amounts)("the amount '$text'", ({ text, expected }) => {
  expect(parseYen(text)).toEqual(
    expected === "error" ? { error: expect.any(String) } : { value: expected },
  );
});

test.each([
  [parseYen, "￥ 1万2,345円", 12_345],
  [parseYen, "\\3,000-", 3000],
  [parseYen, "150 000", 150_000],
  [parseYen, "3、000", 3000],
  [parseYen, "3000.00", 3000],
  [parseYen, "千円", 1000],
  [parseYen, "1.1万", 11_000],
  [parseYen, "3万5", "unclearAmount"],
  [parseYen, "1万20000", "unclearAmount"],
  [parseYen, "1.000", "notWhole"],
  [parseYen, "15.000", "notWhole"],
  [parseYen, "−500", "negative"],
  [parseYen, "¥-500", "negative"],
  [parseYen, "1.23456万", "notWhole"],
  [parseYen, "円", "notANumber"],
  [parseYen, "万", "notANumber"],
  [parsePercent, "１０．２１％", 1021],
  [parsePercent, "35", 3500],
  [parsePercent, "10.215", "twoDecimals"],
  [parseCount, "３杯", 3],
  [parseClock, "２０：００", 1200],
  [parseClock, "130", 90],
  [parseClock, "25:30", 90],
  [parseClock, "20時半", 1230],
  [parseClock, "8:05 PM", 1205],
  [parseClock, "午前1時15分", 75],
  [parseClock, "20:75", "notATime"],
  [parseClock, "20.5", "notATime"],
  [parseClock, "20:5", "notATime"],
  [parseHours, "40.5", 2430],
  [parseHours, "40:30", 2430],
  [parseHours, "40時間30分", 2430],
  [parseHours, "40 h 30 min", 2430],
  [parseHours, "40時間", 2400],
  [parseHours, "90分", 90],
])("%p reads '%s' as %s", (parse, text, expected) => {
  expect(parse(text)).toEqual(
    typeof expected === "string" ? { error: expected } : { value: expected },
  );
});

test("any amount reads the same however it is written", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999 }), (value) => {
      const grouped = value.toLocaleString("en-US");
      for (const text of [
        `${value}`,
        `¥${grouped}`,
        fullWidth(`${grouped}円`),
        `${(value / 10_000).toFixed(4)}万`,
      ]) {
        expect(parseYen(text)).toEqual({ value });
      }
    }),
    { seed: 2027 },
  );
});

test("a recovery code reads in any case, width or spacing, and one wrong letter is caught", () => {
  const key = Uint8Array.from({ length: 16 }, (_, index) => index * 17);
  const code = codeOf(key);
  for (const text of [
    code.toLowerCase(),
    fullWidth(code),
    code.replaceAll("-", " 　"),
    code.replaceAll("0", "O"),
  ]) {
    expect(keyOf(text)).toEqual(key);
  }
  [...code].forEach((letter, index) => {
    const slip = code.slice(0, index) + (letter === "A" ? "B" : "A") + code.slice(index + 1);
    expect(() => keyOf(slip)).toThrow("codeMistyped");
  });
});

test("a memo becomes phrases, and a sentence goes above the closing line", () => {
  expect(memoPhrases("ゴルフ好き、1,000円のチップ。\nwine, cats. ゴルフ好き")).toEqual([
    "ゴルフ好き",
    "1,000円のチップ",
    "wine",
    "cats",
  ]);
  expect(insertSentence("Hello\nBye\n", "Golf")).toBe("Hello\nGolf\nBye");
  expect(insertSentence("", "Golf")).toBe("Golf");
});

test("a reply is cut at 200 characters without splitting one", () => {
  expect(cutReply(`${"あ".repeat(199)}👨‍👩‍👧い`)).toBe(`${"あ".repeat(199)}👨‍👩‍👧`);
});
