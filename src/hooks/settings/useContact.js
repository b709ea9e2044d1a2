import { openURL } from "expo-linking";
import { CONTACT_URL } from "../../constants/config";
import useAction from "../common/useAction";

export default function useContact() {
  const open = useAction(() => openURL(CONTACT_URL), { failure: "shareFailed" });
  return CONTACT_URL ? { address: CONTACT_URL.replace(/^mailto:/, ""), open } : null;
}
