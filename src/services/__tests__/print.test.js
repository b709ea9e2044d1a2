import { printToFileAsync } from "expo-print";
import { disk, File } from "../../../test/standIns/phoneFiles";
import { printDocument } from "../print";

jest.unmock("../files");
jest.mock("expo-file-system", () => require("../../../test/standIns/phoneFiles"));
jest.mock("expo-document-picker", () => require("../../../test/standIns/phoneFiles"));
jest.mock("react-native-share", () => require("../../../test/standIns/phoneFiles"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const SHARED = "file:///cache/record.pdf";

beforeEach(() => {
  disk.reset();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = `file:///cache/Print/${++disk.made}.pdf`;
    new File(uri).write(`%PDF ${html}`);
    return { uri, numberOfPages: 1 };
  });
});

test("a phone prints on A4, shares the PDF by its name and keeps only the latest", async () => {
  await printDocument("record", "first");
  expect(await printDocument("record", "second")).toBe(true);
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(disk.shared).toEqual([SHARED, SHARED]);
  expect([...disk.nodes.keys()]).toEqual([SHARED]);
  expect(await new File(SHARED).bytes()).toBe("%PDF second");
});

test("closing the share sheet is no failure", async () => {
  disk.shares = false;
  expect(await printDocument("record", "page")).toBe(false);
});
