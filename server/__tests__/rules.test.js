import * as fc from "fast-check";
import cases from "../../test/cases/polish.json";
import { polishByRules } from "../polish/rules";

test.each(Object.entries(cases.polished))("%s becomes %s, and stays so", (line, polished) => {
  expect(polishByRules(line)).toBe(polished);
  expect(polishByRules(polished)).toBe(polished);
});

test.each(cases.unchanged)("%s is left alone", (line) => expect(polishByRules(line)).toBe(line));

const UNTOUCHABLE = [
  ...[
    "(´；ω；`)",
    "m(_ _)m",
    "＼(^o^)／",
    "(*´ω｀)ﾉｼ",
    "!(^^)!",
    "(〃ω〃)",
    "(ありがとう)",
    "^_^;",
    "orz",
  ],
  ...["㊗️", "‼️", "⁉️", "™️", "1️⃣", "Ⓜ️", "🈵", "👩‍👩‍👧", "🙇🏻‍♀️", "♪", "①", "㈱"],
  ...[
    "https://example.com/a?q=ありがとう&u=1",
    "example.jp/また来てね",
    "thx@example.com",
    "#ありがとう",
  ],
  ...["「また来てね！」", "港区六本木３−２−１", "03-1234-5678", "１，０００円"],
];

test("an emoji, kaomoji or address comes back whole, wherever it stands", () => {
  const line = fc.constantFrom(...Object.keys(cases.polished), ...cases.unchanged, "");
  const gap = fc.constantFrom("", " ", "。", "！");
  fc.assert(
    fc.property(line, gap, fc.constantFrom(...UNTOUCHABLE), gap, line, (...parts) => {
      expect(polishByRules(parts.join(""))).toContain(parts[2]);
    }),
    { seed: 18, numRuns: 3000 },
  );
});

// At 40 times the longest line, a rule that backtracks over it would never finish.
test.each(["〜", "ー", "w", "あ", "(", "「", ".", " ", "a", "a,", "めっちゃ", "@"])(
  "a long run of %s is read once",
  (piece) => {
    for (const edge of ["あ", "a"]) {
      const line = edge + piece.repeat(20_000) + edge;
      expect(polishByRules(line) === line).toBe(true);
    }
  },
);
