import { seeded } from "../../../test/random";
import { completeTerms } from "../pay";
import { itemRowsSchema, itemsAsRows, rowOf, rowsShown } from "../shifts/itemRows";
import { visitAsForm, visitFormSchema } from "../shifts/visitForm";
import { tidyVisit } from "../shifts/visitItems";

const terms = completeTerms({
  backs: [
    { id: "main", rateBp: 1000, prices: [{ id: "long", label: "Long", yen: 3000 }] },
    { id: "inStore", yen: 500 },
    { id: "douhan", yen: 3000 },
    { id: "drink", yen: 300, prices: [{ id: "m", label: "M", yen: 500 }] },
    { id: "bottle", label: "Bottle", rateBp: 3000 },
  ],
});
const { backs } = terms;
const formOf = (saved) => ({
  id: "v",
  ...visitAsForm({ saved, night: { terms, date: "2027-06-01" }, clock: 1260 }),
});
const read = (row) => itemRowsSchema(backs).safeParse([{ ...rowOf({ backId: "bottle" }), ...row }]);

test("opening a visit and saving it changes nothing", () => {
  const random = seeded(14);
  for (let run = 0; run < 300; run++) {
    const some = (items) => items.filter(() => random.chance(0.4));
    const drinks = random.int(0, 3);
    const priceIds = random.pick([{}, { main: "long" }]);
    const bottle = () => ({
      backId: "bottle",
      quantity: random.int(1, 3),
      amount: random.int(1, 90_000),
      ...random.pick([{}, { cost: 5000 }, { yen: 0 }, { yen: 1500, cost: 1 }]),
    });
    const visit = tidyVisit({
      designation: random.pick(["main", "inStore", "none"]),
      douhan: random.chance(0.5),
      drinks,
      sales: random.int(0, 200_000),
      priceIds,
      note: "",
      items: [
        ...some(drinks > 0 ? [{ backId: "drink", quantity: 0, amount: 4000 }] : []),
        ...some([
          { backId: "main", quantity: 2, amount: 0, priceId: priceIds.main },
          { backId: "drink", quantity: 2, amount: 0, priceId: "m" },
          { backId: "drink", quantity: 1, amount: 0, yen: 700 },
          { backId: "removed", quantity: 1, amount: 800 },
          bottle(),
          bottle(),
        ]),
      ],
    });
    const { designation, douhan, sales, note, ...again } = tidyVisit(
      visitFormSchema(backs).parse(formOf(visit)),
    );
    const { items, priceIds: named } = again;
    const result = {
      designation,
      douhan,
      sales,
      note,
      drinks: again.drinks,
      items,
      priceIds: named,
    };
    expect(result).toEqual(visit);
  }
});

test.each([
  [
    { quantity: "２本", amount: "５万", cost: "15,000" },
    [{ quantity: 2, amount: 50_000, cost: 15_000 }],
  ],
  [{ quantity: "1", yen: "0" }, [{ quantity: 1, amount: 0, yen: 0 }]],
  [{ quantity: "0", amount: "50000", yen: "oops" }, []],
  [{ quantity: "" }, []],
])("the row %j is %j", (row, items) => {
  expect(read(row).data).toEqual(items.map((item) => ({ backId: "bottle", ...item })));
});

test.each([
  [{ quantity: "1" }, "amount", "priceNeeded"],
  [{ quantity: "1000", amount: "1" }, "quantity", "tooLarge:999"],
  [{ quantity: "1.5", amount: "1" }, "quantity", "notWhole"],
  [{ quantity: "1", amount: "1", cost: "-1" }, "cost", "negative"],
])("the row %j is refused beside its %s", (row, field, message) => {
  expect(read(row).error.issues).toMatchObject([{ path: [0, field], message }]);
});

test("a visit shows its own extra sets, and a night's totals every back and price", () => {
  const names = (designation) =>
    rowsShown(backs, itemsAsRows(backs, [], Boolean(designation)), designation).map(
      (row) => row.priceId ?? row.backId,
    );
  expect(names("none")).toEqual(["drink", "m", "bottle"]);
  expect(names("main")).toEqual(["main", "drink", "m", "bottle"]);
  expect(names()).toEqual(["main", "long", "inStore", "douhan", "drink", "m", "bottle"]);
});
