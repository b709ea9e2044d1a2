import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, Keyboard, Platform } from "react-native";
import App from "../../../App";
import { addShop, newPhone, setNow } from "../../../test/phone";
import { find, SLOW, tap, type } from "../../../test/screens";
import { device } from "../../../test/standIns/device";
import { phone, resetPhone } from "../../../test/standIns/discretion";

jest.mock(
  "../../../node_modules/expo-local-authentication/build/ExpoLocalAuthentication",
  () => require("../../../test/standIns/discretion").localAuthentication,
);
jest.mock(
  "../../../node_modules/expo-screen-capture/build/ExpoScreenCapture",
  () => require("../../../test/standIns/discretion").screenCapture,
);

const listeners = new Set();
async function goTo(...states) {
  for (const state of states) {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
  }
}
async function turn(label, isOn) {
  const labelled = await screen.findAllByLabelText(label, {}, SLOW);
  const control = labelled.find(({ props }) => props.accessibilityRole === "switch");
  await act(async () => fireEvent(control, "valueChange", isOn));
}
const keepLockOn = () => device.settings.set("privacy", JSON.stringify({ locks: true }));
const expectShut = async () => {
  await find("Locked");
  expect(screen.queryByText("Settings")).toBeNull();
};

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["Date"] });
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  resetPhone();
  setNow("2027-06-03T20:00");
  await newPhone();
  await addShop();
});

test("iOS blurs the app switcher's picture from the start, and leaves screenshots alone", async () => {
  render(<App />);
  await tap("Settings");
  await find("Lock the app");
  expect(phone).toMatchObject({ blur: 1, secureFlag: false, prompts: [] });
  expect(screen.queryByText("Allow screenshots")).toBeNull();
});

test("Android is kept out of pictures until she allows screenshots", async () => {
  const android = jest.replaceProperty(Platform, "OS", "android");
  render(<App />);
  await tap("Settings");
  expect(phone.secureFlag).toBe(true);
  await turn("Allow screenshots", true);
  expect(phone.secureFlag).toBe(false);
  await turn("Allow screenshots", false);
  expect(phone.secureFlag).toBe(true);
  screen.unmount();
  android.restore();
});

test("hiding takes the focus from a field, which would go on showing its amount", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  render(<App />);
  const eye = await screen.findByLabelText("Hide amounts and names", {}, SLOW);
  await act(async () => fireEvent.press(eye));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("the lock goes on only after she has passed the phone's check", async () => {
  render(<App />);
  await tap("Settings");
  phone.hasScreenLock = false;
  await turn("Lock the app", true);
  await find(/Set a screen lock/);
  phone.hasScreenLock = true;
  await turn("Lock the app", true);
  expect(device.settings.has("privacy")).toBe(false);

  phone.answers = ["success"];
  await turn("Lock the app", true);
  screen.unmount();
  render(<App />);
  await expectShut();
  expect(phone.prompts.some((options) => options.disableDeviceFallback)).toBe(false);
});

test("leaving locks it, a refusal asks no second time, and what she typed is still there", async () => {
  keepLockOn();
  phone.answers = ["success"];
  render(<App />);
  await tap("Add visit");
  await type("Sales", "30000");
  await goTo("inactive", "active");
  expect(screen.queryByText("Locked")).toBeNull();

  await goTo("background");
  await find("Locked");
  expect([phone.prompts.length, screen.queryByText("Save")]).toEqual([1, null]);
  await goTo("active", "inactive", "active");
  expect(phone.prompts).toHaveLength(2);

  // Android's passcode screen sends the app to the background while it asks.
  let finish;
  phone.answers = [new Promise((resolve) => (finish = resolve))];
  await tap("Unlock");
  await goTo("background");
  await act(async () => finish("success"));
  await goTo("active");
  await tap("Save");
  await waitFor(
    () => expect(device.sqlite.exec("select sales from visits")[0].values).toEqual([[30_000]]),
    SLOW,
  );
});

test.each(["authentication_failed", "lockout", "system_cancel", "unknown: -1004"])(
  "it stays locked after %s",
  async (error) => {
    keepLockOn();
    phone.answers = [error];
    render(<App />);
    await waitFor(() => expect(phone.prompts).toHaveLength(1), SLOW);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await expectShut();
  },
);

test.each([
  { hasScreenLock: false },
  { answers: ["not_enrolled"] },
  { answers: ["passcode_not_set"] },
  { answers: ["not_available"] },
])("a phone that can't check lets her in: %j", async (state) => {
  keepLockOn();
  Object.assign(phone, state);
  render(<App />);
  expect(await find("Add visit")).toBeTruthy();
});
