import { useWatch } from "react-hook-form";
import { isDate } from "../../domain/calendar";
import { parseClock } from "../../domain/input/parsers";
import { resolveTimes } from "../../domain/shifts/times";
import { versionAt } from "../../domain/shop/versions";

/** What the shift form means so far: its moments, if they can be read, and the terms that apply. */
export default function useShiftPreview(control, { shops, shop: openedIn, saved }) {
  const [shopId, businessDate, ...clocks] = useWatch({
    control,
    name: ["shopId", "businessDate", "startClock", "endClock"],
  });
  const shop = shops.find(({ id }) => id === shopId);
  const [startClock, endClock] = clocks.map((text) => parseClock(text).value ?? null);
  const times =
    isDate(businessDate) && startClock !== null
      ? resolveTimes({ businessDate, startClock, endClock }, saved, saved ? openedIn : shop, shop)
      : null;
  return {
    businessDate,
    times,
    terms: versionAt(shop.versions, times?.businessDate ?? businessDate).terms,
  };
}
