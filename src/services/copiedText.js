import { getStringAsync } from "expo-clipboard";
import { Refusal } from "../domain/errors";

/** The clipboard's text. A browser throws, and iOS gives "", when she doesn't allow the paste. */
export async function readCopiedText() {
  const text = await getStringAsync().catch(() => "");
  if (text.trim() === "") throw new Refusal("nothingCopied");
  return text;
}
