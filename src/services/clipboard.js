import { setStringAsync } from "expo-clipboard";
import { Refusal } from "../domain/errors";

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Refusal("copyFailed");
  return "copied";
}
