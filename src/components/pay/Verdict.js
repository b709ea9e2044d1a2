import { STATE_TONES, verdictText } from "../../helpers/paydayWords";
import Notice from "../common/Notice";

export default function Verdict({ account }) {
  if (account.paid === null) return null;
  return <Notice strong tone={STATE_TONES[account.state]} text={verdictText(account)} />;
}
