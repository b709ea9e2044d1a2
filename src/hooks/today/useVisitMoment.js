import { useWatch } from "react-hook-form";
import { parseClock } from "../../domain/input/parsers";
import { placeOn } from "../../domain/shifts/visitNight";

/** The moment that the form's time means on `night`, or null while it isn't a time. */
export default function useVisitMoment(night) {
  const { value = null } = parseClock(useWatch({ name: "clock" }));
  return value === null ? null : placeOn(night, value).at;
}
