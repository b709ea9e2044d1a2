import axios from "axios";
import { Platform } from "react-native";
import { POLISH_URL } from "../constants/config";

// The web build is served by the same server. A phone has only the address it was built with.
const url = POLISH_URL ?? (Platform.OS === "web" ? "/polish" : null);

export const polishService = {
  isSetUp: url !== null,
  /** Resolves to `{ text, cut }`. */
  polish: async (line, signal) => (await axios.post(url, { line }, { signal })).data,
};
