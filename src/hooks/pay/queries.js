import { exportApi } from "../../api/exportApi";
import { payApi } from "../../api/payApi";

// These don't depend on the time of day, so only a write can put them out of date.
const UNTIL_A_WRITE = { staleTime: Infinity };

export const statementInFullQuery = ({ shopId, date }) => ({
  queryKey: ["statementInFull", shopId, date],
  queryFn: () => payApi.statementInFull(shopId, date),
  ...UNTIL_A_WRITE,
});

export const yearQuery = (year, shopIds) => ({
  queryKey: ["year", year, shopIds],
  queryFn: () => exportApi.summary(year, shopIds),
  ...UNTIL_A_WRITE,
});
