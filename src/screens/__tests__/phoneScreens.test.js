import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { AppState } from "react-native";
import App from "../../../App";
import { turnSyncOn } from "../../../test/backups";
import { addShift, addShop, allRows, newPhone, setNow } from "../../../test/phone";
import { find, SLOW, tap, type } from "../../../test/screens";
import { cloud } from "../../../test/standIns/cloudFolder";
import { device } from "../../../test/standIns/device";
import { takeErrors } from "../../../test/unexpected";
import { todayApi } from "../../api/todayApi";

// The phone's own files (its pickers, keyboard handling and cloud folder), which the browser skips.

jest.mock("expo-clipboard", () => ({ __esModule: true, setStringAsync() {} }));

const backups = () => Object.keys(cloud.contents()).length;

let shopId;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["Date"] });
  setNow("2027-06-03T20:00");
  await newPhone();
  shopId = await addShop();
});

test("a time is set with the phone's picker", async () => {
  setNow("2027-06-04T02:00");
  await addShift(shopId, "2027-06-03");
  render(<App />);
  await tap("Worked");
  fireEvent.press(await screen.findByLabelText("End", {}, SLOW));
  const [picker] = screen.UNSAFE_getAllByProps({ display: "spinner" });
  await act(async () => picker.props.onValueChange({}, new Date("2000-01-01T23:30+09:00")));
  await tap("Done");
  await tap("Save");
  expect(await find("3:30")).toBeTruthy();
});

test("a failed write says so, keeps her text and changes nothing", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(<App />);
  await tap("Add visit");
  await type("Sales", "30000");
  const before = allRows();
  device.failWhen = (step) => step === "commit" && new Error("disk I/O error");
  await tap("Save");
  await find(/Couldn't save, and nothing was changed/);
  expect(allRows()).toEqual(before);
  expect(takeErrors()).toEqual([new Error("disk I/O error")]);

  device.failWhen = null;
  await tap("Save");
  expect(await find(/Sales ¥30,000/)).toBeTruthy();
});

test("sync writes after clock-out, and on leaving the app with changes", async () => {
  const listeners = [];
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_, listener) => ({ remove() {}, id: listeners.push(listener) }));
  await turnSyncOn();
  render(<App />);
  await tap("Clock in");
  await find("0:00");
  setNow("2027-06-03T23:00");
  await tap("Clock out");
  await waitFor(() => expect(backups()).toBe(2), SLOW);

  await addShift(shopId, "2027-06-01");
  await act(async () => listeners.forEach((listener) => listener("background")));
  await waitFor(() => expect(backups()).toBe(3), SLOW);
  expect(screen.queryByText("Saved on this phone only")).toBeNull();
});

test("a new phone finds the newest backup in her cloud and restores it", async () => {
  await addShift(shopId, "2027-06-03");
  const code = await turnSyncOn();
  await newPhone();
  render(<App />);
  for (const text of ["Restore from a backup", "Find backups in my cloud", /^Suggested/])
    await tap(text);
  await type("Recovery code", code);
  await tap("Open backup");
  await tap("Restore these records");
  expect(await find("Today's estimate")).toBeTruthy();
  expect(allRows().shifts).toHaveLength(1);
});

test("a screen that fails to draw offers a way on, and the other tabs still work", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(todayApi, "get").mockResolvedValue({});
  render(<App />);
  await find("This screen couldn't be shown");
  expect(screen.getByText("Try again")).toBeTruthy();
  await tap("Settings");
  expect(await find("Backup and sync")).toBeTruthy();
  expect(takeErrors()).toContainEqual(expect.any(TypeError));

  const copy = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
  await tap(/^Copy \d+ errors? to send/);
  expect(copy).toHaveBeenCalledWith(expect.stringMatching(/ draw\nTypeError/));
});
