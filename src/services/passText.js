import { canOpenURL, openURL } from "expo-linking";
import { Share } from "react-native";

export async function shareText(message) {
  await Share.share({ message });
  return "shared";
}

export async function openMessagingApp(text) {
  // Without LINE installed this link opens a browser, which would send the draft to a web server.
  if (!(await canOpenURL("line://"))) return shareText(text);
  await openURL(`https://line.me/R/share?text=${encodeURIComponent(text)}`);
  return "shared";
}
