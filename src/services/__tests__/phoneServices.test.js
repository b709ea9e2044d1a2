import { canOpenURL, openURL } from "expo-linking";
import { Share } from "react-native";
import { CloudStorage } from "react-native-cloud-storage";
import { newPhone } from "../../../test/phone";
import { cloudFolder as androidFolder } from "../cloud/folder.android";
import { openMessagingApp } from "../passText";

// Stand-ins written from the libraries' source. They show our side only, not that a phone agrees.

const { cloudFolder: iCloud } = jest.requireActual("../cloud/folder.ios");
const mockFiles = new Map();
const mockPicker = { uri: null };

jest.unmock("../cloud/folder");
jest.mock("expo-linking", () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock("react-native-cloud-storage", () => ({
  CloudStorage: {},
  CloudStorageScope: { Documents: "documents" },
}));
jest.mock("expo-file-system", () => {
  class File {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    write = (bytes) => mockFiles.set(this.uri, { ...mockFiles.get(this.uri), bytes });
    bytes = async () => mockFiles.get(this.uri).bytes;
    delete = () => mockFiles.delete(this.uri);
  }
  class Directory {
    static async pickDirectoryAsync() {
      if (!mockPicker.uri)
        throw Object.assign(new Error("cancelled"), { code: "ERR_PICKER_CANCELLED" });
      return mockPicker;
    }
    exists = true;
    info = () => ({ files: [...mockFiles.values()].map((file) => file.name) });
    list = () => [...mockFiles.keys()].map((uri) => new File(uri));
    createFile(name) {
      const file = new File(`content://drive/doc=${mockFiles.size}`);
      mockFiles.set(file.uri, { name });
      return file;
    }
  }
  return { File, Directory, Paths: { cache: "file:///cache" } };
});

beforeEach(() => {
  mockFiles.clear();
  return newPhone();
});

test("a draft goes to LINE only when it is installed, and stays text in the link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  canOpenURL.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await openMessagingApp("a&b #c");
  expect([share.mock.calls, openURL.mock.calls]).toEqual([[[{ message: "a&b #c" }]], []]);
  await openMessagingApp("a&b #c");
  expect(openURL).toHaveBeenCalledWith("https://line.me/R/share?text=a%26b%20%23c");
});

test("iCloud lists a placeholder by its real name, and downloads it before reading", async () => {
  const listed = [".a.paynote.icloud"];
  Object.assign(CloudStorage, {
    exists: async (name) => name === "" || listed.includes(name),
    readdir: async () => listed,
    triggerSync: async (name) => listed.fill(name),
    stat: async () => ({ size: 1 }),
    downloadFile: async (name, path) => mockFiles.set(`file://${path}`, { bytes: [7] }),
  });
  expect(await iCloud.list()).toEqual(["a.paynote"]);
  expect(await (await iCloud.open("a.paynote")).bytes()).toEqual([7]);
  expect(mockFiles.size).toBe(0);
});

test("an Android folder tells a cloud drive from the phone, and removes only its own files", async () => {
  expect([await androidFolder.connect(), await androidFolder.reach()]).toEqual([
    false,
    "unavailable",
  ]);
  for (const [authority, reach] of [
    ["com.android.externalstorage.documents", "phone"],
    ["drive", "cloud"],
  ]) {
    mockPicker.uri = `content://${authority}/tree/x`;
    expect([await androidFolder.connect(), await androidFolder.reach()]).toEqual([true, reach]);
  }

  mockFiles.set("content://drive/other", { name: "theirs", bytes: [1] });
  await androidFolder.write("mine", [2]);
  const read = async (name) => (await androidFolder.open(name)).bytes();
  expect([await read("theirs"), await read("mine")]).toEqual([[1], [2]]);
  for (const name of ["theirs", "mine"]) await androidFolder.remove(name);
  expect(await androidFolder.list()).toEqual(["theirs"]);
});
