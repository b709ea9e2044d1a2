import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../../App";
import { newPhone, setNow } from "../../../test/phone";
import { find, SLOW, tap, type } from "../../../test/screens";
import { shopApi } from "../../api/shopApi";

test("a rule's time is set with the phone's picker, and saved with the first shop", async () => {
  jest.useFakeTimers({ doNotFake: ["Date"] });
  setNow("2027-06-03T20:00");
  await newPhone();
  render(<App />);
  await type("Shop name", "Club Ran");
  await type("Hourly rate", "3000");
  await tap("More pay rules");
  await tap("Add a rule");
  await tap("Unpaid before opening");
  fireEvent.press(await screen.findByLabelText("Paid from", {}, SLOW));
  const [picker] = screen.UNSAFE_getAllByProps({ display: "spinner" });
  await act(async () => picker.props.onValueChange({}, new Date("2000-01-01T00:30+09:00")));
  await act(async () => fireEvent.press(screen.getAllByText("Done")[0]));
  await tap("Done");
  await find("Time before 00:30 is unpaid");
  await tap("Save");
  await find("Clock in");

  const [{ id }] = await shopApi.list();
  expect((await shopApi.get(id)).inForce.terms.time).toMatchObject({
    baseRate: 3000,
    paidFrom: 1470,
  });
});
