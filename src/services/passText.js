import { Share } from "react-native";

export async function shareText(message) {
  await Share.share({ message });
  return "shared";
}
