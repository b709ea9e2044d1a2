import { editNight, openNight } from "../../../test/nights";
import { addShift, addShop, newPhone, setNow } from "../../../test/phone";
import { entryApi } from "../../../test/singleRecords";
import { clockApi } from "../clockApi";
import { payApi } from "../payApi";

const DATE = "2027-07-09";
let shopId;

beforeEach(async () => {
  setNow("2027-07-10T20:00");
  await newPhone();
  shopId = await addShop({
    terms: { deductions: [{ id: "ride", label: "送り", kind: "perUse", yen: 1000 }] },
  });
  await addShift(shopId, DATE);
});

test.each([
  ["advance", 7000],
  ["bonus", null],
  ["fine", null],
  ["charge", null],
])("after last night's %s, the advance that clock-out offers is %s", async (kind, offered) => {
  await entryApi.save({ id: "entry", shopId, date: DATE, kind, label: "", yen: 7000 });
  await clockApi.clockIn(shopId);
  setNow("2027-07-11T01:00");
  const { shiftId } = await clockApi.clockOut();
  const { night } = await openNight({ shiftId, justEndedId: shiftId });
  expect(night.usual.advance).toBe(offered);
});

test("a ride typed as ¥0 is free, also once the night is opened and saved again", async () => {
  const fees = async () => (await payApi.statement(shopId, DATE)).statement.deductionTotal;
  const typeRide = (yen) =>
    editNight({ shopId, date: DATE }, ({ shifts: [shift] }) =>
      Object.assign(shift.uses[0], { used: true, yen }),
    );
  await typeRide("");
  expect(await fees()).toBe(1000);
  await typeRide("0");
  expect(await fees()).toBe(0);
  await editNight({ shopId, date: DATE });
  expect(await fees()).toBe(0);
});
