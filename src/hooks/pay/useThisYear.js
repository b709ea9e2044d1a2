import { now } from "../../services/clock";

export default function useThisYear() {
  return Number(now().slice(0, 4));
}
