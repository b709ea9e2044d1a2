import { addShop, newPhone } from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { todayApi } from "../../api/todayApi";
import { database } from "../database";
import { shops } from "../schema";

const cutoffIn = async (db) => (await db.select().from(shops).get()).cutoffMinutes;

test("a query is answered once, until a write or a rollback", async () => {
  await newPhone();
  await addShop();
  device.queries = 0;
  expect([await database.read(cutoffIn), await database.read(cutoffIn)]).toEqual([300, 300]);
  expect(device.queries).toBe(1);

  const seen = [];
  const failing = database.write(async (db) => {
    await db.update(shops).set({ cutoffMinutes: 360 });
    seen.push(await cutoffIn(db));
    throw new Error("full");
  });
  await expect(failing).rejects.toThrow("full");
  expect([...seen, await database.read(cutoffIn)]).toEqual([360, 300]);
});

test("reading a screen again leaves no more statements open", async () => {
  await newPhone();
  const shopId = await addShop();
  async function openAfterReading() {
    await database.write(() => {});
    await todayApi.get(shopId);
    return device.openStatements;
  }
  const first = await openAfterReading();
  expect([await openAfterReading(), await openAfterReading()]).toEqual([first, first]);
});
