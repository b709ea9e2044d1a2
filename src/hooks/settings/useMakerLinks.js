import { openURL } from "expo-linking";
import { CONTACT_URL, PRIVACY_URL } from "../../constants/config";
import useAction from "../common/useAction";

/** Each is `{ address, open }`, or null in a build that names none. */
export default function useMakerLinks() {
  const open = useAction(openURL, { failure: "shareFailed" });
  const link = (url) => url && { address: url.replace(/^mailto:/, ""), open: () => open(url) };
  return { contact: link(CONTACT_URL), policy: link(PRIVACY_URL) };
}
