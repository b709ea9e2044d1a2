import { movedPayslips } from "../../shop/movedPayslips.js";

const JUNE = { start: "2027-06-01", end: "2027-06-30" };

test.each([
  [2000, 5000],
  [null, null],
])("half months with a tax of 3000 and %s join to %s", (second, joined) => {
  const blank = { payments: [], repays: [], figures: {}, extraLines: [] };
  const halves = [
    { ...blank, periodStart: "2027-06-01", actualWithheld: 3000 },
    { ...blank, periodStart: "2027-06-16", actualWithheld: second },
  ];
  const moves = halves.map(({ periodStart: start }) => ({ from: { start }, to: JUNE }));
  expect(movedPayslips(halves, moves)).toMatchObject([{ actualWithheld: joined }]);
});
