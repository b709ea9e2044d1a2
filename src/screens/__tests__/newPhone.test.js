import { render } from "@testing-library/react-native";
import App from "../../../App";
import { herRows, systemBackup, turnSyncOn } from "../../../test/backups";
import { addShift, addShop, newPhone, setNow } from "../../../test/phone";
import { find, tap, type } from "../../../test/screens";
import { syncApi } from "../../api/backup/syncApi";

test("a phone set up from a system backup leads her from Today to her newer records", async () => {
  setNow("2027-06-20T12:00");
  await newPhone();
  const shopId = await addShop();
  const code = await turnSyncOn();
  await addShift(shopId, "2027-06-01");
  const setUpNewPhone = await systemBackup();
  await addShift(shopId, "2027-06-02");
  await syncApi.backUpIfDue();
  const rows = herRows();

  await setUpNewPhone();
  jest.useFakeTimers({ doNotFake: ["Date"] });
  render(<App />);
  await tap("New phone: check for a newer backup");
  await tap("Find backups in my cloud");
  await tap("Suggested · Shifts 2 · Visits 0");
  await type("Recovery code", code);
  await tap("Open backup");
  await tap("Restore these records");
  await find("Your records are restored.");
  expect(herRows()).toEqual(rows);
  expect(await syncApi.status()).toMatchObject({ enabled: true, moved: false, offer: null });
});
