import { act, fireEvent, screen } from "@testing-library/react-native";

// The first draw compiles the whole app.
export const SLOW = { timeout: 30_000 };

export const find = (text) => screen.findByText(text, {}, SLOW);

export async function tap(text) {
  const target = await find(text);
  await act(async () => fireEvent.press(target));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label, {}, SLOW);
  await act(async () => fireEvent.changeText(field, text));
}
