import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import en from "../en";
import ja from "../ja";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// Japanese has no singular form.
const shapeOf = (locale) =>
  flatten(locale)
    .filter(([key]) => !key.endsWith("_one"))
    .map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);

test("both languages have the same keys, with the same placeholders", () => {
  expect(shapeOf(ja)).toEqual(shapeOf(en));
});

test("every key and refusal that the code names has its words", () => {
  const root = join(__dirname, "../..");
  const source = readdirSync(root, { recursive: true })
    .filter((name) => name.endsWith(".js") && !name.includes("__tests__"))
    .map((name) => readFileSync(join(root, name), "utf8"))
    .join("\n");
  const named = [
    ...[...source.matchAll(/\bt\("([\w.]+)"/g)].map((match) => match[1]),
    ...[...source.matchAll(/(?:Refusal\(|failingAs\(|error: |failure: )"(\w+)"/g)].map(
      (match) => `errors.${match[1]}`,
    ),
  ];
  const known = new Map(flatten(en));
  expect(named.length).toBeGreaterThan(300);
  expect(named.filter((key) => !known.has(key))).toEqual([]);
});
