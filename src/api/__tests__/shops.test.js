import { addShift, addShop, newPhone, refusal, setNow, setPro } from "../../../test/phone";
import { entryApi } from "../../../test/singleRecords";
import { payApi } from "../payApi";
import { shopApi } from "../shopApi";

const DATE = "2027-06-01";
const names = async () => (await shopApi.list()).map(({ name }) => name);

beforeEach(async () => {
  setNow("2027-06-03T20:00");
  await newPhone();
  setPro(true);
});

test.each([
  ["a shift", (shopId) => addShift(shopId, DATE)],
  [
    "an entry",
    (shopId) =>
      entryApi.save({ id: "entry", shopId, date: DATE, kind: "bonus", label: "", yen: 5000 }),
  ],
  ["an amount paid", (shopId) => payApi.savePayslip(shopId, DATE, { actualPaid: 1000 })],
])("a shop with only %s can't be deleted", async (_, addRecord) => {
  await addShop();
  const shopId = await addShop({ name: "Rose" });
  await addRecord(shopId);
  expect((await shopApi.get(shopId)).hasRecords).toBe(true);
  await expect(shopApi.remove(shopId)).rejects.toEqual(refusal("shopInUse"));
  expect(await names()).toEqual(["Club Ran", "Rose"]);
});

test("two shops of one name are told apart, until one with no records is deleted", async () => {
  const [first, second] = [await addShop(), await addShop({ address: "銀座" })];
  expect(await names()).toEqual(["Club Ran (1)", "Club Ran (銀座)"]);
  await shopApi.remove(second);
  expect(await names()).toEqual(["Club Ran"]);
  await expect(shopApi.remove(first)).rejects.toEqual(refusal("shopInUse"));
});
