import { verdictText } from "../../helpers/differenceWords";
import Notice from "../common/Notice";

const TONES = { short: "danger", matched: "success", over: "accent" };

export default function Verdict({ verdict }) {
  if (verdict.status === "unchecked") return null;
  return <Notice strong tone={TONES[verdict.status]} text={verdictText(verdict)} />;
}
