import { CONTACT_URL, PRIVACY_URL } from "../../constants/config";
import useOpenLink from "../common/useOpenLink";

/** Each is `{ address, open }`, or null in a build that names none. */
export default function useMakerLinks() {
  const open = useOpenLink();
  const link = (url) => url && { address: url.replace(/^mailto:/, ""), open: () => open(url) };
  return { contact: link(CONTACT_URL), policy: link(PRIVACY_URL) };
}
