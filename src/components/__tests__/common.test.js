import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Keyboard, useColorScheme } from "react-native";
import { PaletteProvider } from "../../assets/theme";
import { VeilContext } from "../../hooks/common/useVeil";
import PickerField from "../common/PickerField";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import Txt from "../common/Txt";

jest.mock("react-native/Libraries/Utilities/useColorScheme", () => ({
  __esModule: true,
  default: jest.fn(),
}));

function Typed(props) {
  const [value, setValue] = useState("100");
  return <TextField label="Field" value={value} onChange={setValue} {...props} />;
}
const field = () => screen.getByLabelText("Field");

test("a field is left alone while she types, and starts from her text when the colours change", () => {
  const page = () => (
    <PaletteProvider>
      <Typed />
    </PaletteProvider>
  );
  const { rerender } = render(page());
  fireEvent(field(), "focus");
  fireEvent.changeText(field(), "2500");
  expect(field().props).toMatchObject({ defaultValue: "100" });

  useColorScheme.mockReturnValue("dark");
  rerender(page());
  expect(field().props).toMatchObject({
    defaultValue: "2500",
    keyboardAppearance: "dark",
    autoFocus: true,
  });
});

test("the keypad for hours has a colon", () => {
  render(<Typed kind="hours" />);
  // React Native lets an `inputMode` overrule the keyboard's type.
  expect([field().props.inputMode, field().props.keyboardType]).toEqual([
    undefined,
    "numbers-and-punctuation",
  ]);
});

test("hiding masks every amount, and a yen field until she taps it", () => {
  render(
    <VeilContext value>
      <Txt>5 h × ¥3,000, less {"−¥1,500"}</Txt>
      <Typed kind="yen" />
    </VeilContext>,
  );
  expect(screen.getByText("5 h × ¥••••, less −¥••••")).toBeTruthy();
  expect(screen.getByText("¥••••")).toBeTruthy();
  fireEvent(field(), "focus");
  expect(screen.queryByText("¥••••")).toBeNull();
});

test("a sheet puts the keyboard away", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  render(<Sheet title="Sheet" onClose={() => {}} />);
  expect(dismiss).toHaveBeenCalled();
});

test("turning the picker's wheel doesn't drag its sheet", () => {
  render(<PickerField mode="time" label="Field" value="20:00" onChange={() => {}} />);
  fireEvent.press(field());
  expect(screen.UNSAFE_queryAllByProps({ enableContentPanningGesture: false })).not.toEqual([]);
});
