import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareFile } from "./files";

// A4 in points. Android takes its margins from the page's own style, and iOS from these.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 36, bottom: 40, left: 36 } };

/** Offers `html` as a PDF through the share sheet. False if she closes the sheet. */
export async function printDocument(name, html) {
  const printed = new File((await printToFileAsync({ html, ...PAGE })).uri);
  const bytes = await printed.bytes();
  // It has a random name, so each print would leave one more copy of her pay in the cache.
  printed.delete();
  return shareFile(`${name}.pdf`, bytes, "application/pdf");
}
