import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Offers a file through the share sheet. False if she is known to have closed the sheet. */
export async function shareFile(name, content, type) {
  const file = new File(Paths.cache, name);
  file.write(content);
  // Loaded on first use, to keep its native module out of start-up.
  const Share = require("react-native-share").default;
  const { success } = await Share.open({ url: file.uri, type, failOnCancel: false });
  // On Android the library hears only from the few apps that report back.
  return success || Platform.OS === "android";
}

/** `{ size, bytes() }`, so that a file can be refused before it is read, or null if she cancels. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets ? new File(assets[0].uri) : null;
}
