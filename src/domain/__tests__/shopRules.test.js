import cases from "../../../test/cases/shop-rules.json";
import { buildStatement } from "../pay";

test.each(cases)("$name", ({ input, expected }) => {
  expect(buildStatement(input)).toMatchObject(expected);
});
