import { cloud } from "./standIns/cloudFolder";

jest.mock("expo-sqlite", () => require("./standIns/sqlite"));
jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = require("node:crypto");
  return { randomUUID, getRandomBytes: (length) => new Uint8Array(randomBytes(length)) };
});
jest.mock("@react-native-async-storage/async-storage", () => {
  const { get, set } = require("./standIns/device").keyValueStore("settings");
  return { getItem: get, setItem: set };
});
jest.mock("expo-secure-store", () => {
  const { get, set } = require("./standIns/device").keyValueStore("secrets");
  return { getItemAsync: get, setItemAsync: set };
});
jest.mock("../src/services/cipher", () => ({ cipher: require("./nodeCipher").nodeCipher }));
jest.mock("../src/services/cloud/folder", () => require("./standIns/cloudFolder"));
jest.mock("../src/services/polish", () => require("./standIns/polish"));
jest.mock("../src/services/files", () => ({
  shareFile: jest.fn(async () => true),
  pickFile: jest.fn(),
}));

beforeEach(() => cloud.reset());
afterAll(() => cloud.dispose());
