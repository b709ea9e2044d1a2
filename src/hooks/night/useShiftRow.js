import { useWatch } from "react-hook-form";
import { isDate } from "../../domain/calendar";
import { parseClock } from "../../domain/input/parsers";
import { termsOfRow } from "../../domain/shifts/nightFormSchema";
import { isInRange, resolveTimes } from "../../domain/shifts/times";

const FIELDS = ["shopId", "businessDate", "startClock", "endClock"];

/** What the shift at `path` means so far: its moments, if they can be read, and its terms. */
export default function useShiftRow(night, path, saved) {
  const [shopId, businessDate, ...clocks] = useWatch({
    name: FIELDS.map((field) => `${path}.${field}`),
  });
  const shop = night.shops.find(({ id }) => id === shopId);
  const [startClock, endClock] = clocks.map((text) => parseClock(text ?? "").value ?? null);
  // A row that has just been removed is drawn once more, with no values.
  if (!shop) return { businessDate: night.date, times: null, terms: night.terms };

  const isReadable = isDate(businessDate) && isInRange(businessDate) && startClock !== null;
  const typed = { businessDate, startClock, endClock };
  return {
    businessDate,
    times: isReadable ? resolveTimes(typed, saved, saved ? night.shop : shop, shop) : null,
    terms: termsOfRow(night, { shopId, businessDate }),
  };
}
