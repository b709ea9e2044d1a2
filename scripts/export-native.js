import { expoExport } from "./run.js";

// Hermes's compiler isn't published for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

expoExport("-p", "ios", "-p", "android", "--output-dir", ".expo/native", ...bytecode);
