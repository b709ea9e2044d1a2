import { cloud } from "./standIns/cloudFolder";
import { takeErrors } from "./unexpected";

jest.mock("expo-sqlite", () => require("./standIns/sqlite"));
jest.mock("expo-crypto", () => require("./standIns/nativeModules"));
jest.mock("expo-secure-store", () => require("./standIns/nativeModules"));
jest.mock("@react-native-async-storage/async-storage", () => require("./standIns/nativeModules"));
jest.mock("../src/services/cloud/folder", () => require("./standIns/cloudFolder"));
jest.mock("../src/services/polish", () => require("./standIns/polish"));
jest.mock("../src/services/files", () => ({
  shareFile: jest.fn(async () => true),
  pickFile: jest.fn(),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

beforeEach(() => cloud.reset());
afterEach(() => expect(takeErrors()).toEqual([]));
afterAll(() => cloud.dispose());
