import { openURL } from "expo-linking";
import useAction from "./useAction";

/** Opens a web, mail or phone address in the app that the phone has for it. */
export default function useOpenLink() {
  return useAction((address) => openURL(address), { failure: "shareFailed" });
}
