import { exportApi } from "../../api/exportApi";
import { t } from "../../locales";
import useReadAhead from "../common/useReadAhead";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";
import { yearQuery } from "./queries";
import useThisYear from "./useThisYear";

/** For Settings, which opens the export on this year and all of `shops`. */
export function useYearReadAhead(shops, isPro) {
  const query = yearQuery(
    useThisYear(),
    shops.map(({ id }) => id),
  );
  useReadAhead(isPro ? [query] : []);
}

export default function useYearExport(year, shopIds) {
  const query = useRecords(yearQuery(year, shopIds));
  // A tax return is for last year.
  useReadAhead([yearQuery(year - 1, shopIds)]);
  const [shareCsv, isSharing] = useSlowAction(() => exportApi.shareCsv(year, shopIds, t), {
    failure: "shareFailed",
    reread: false,
  });
  return { query, shareCsv, isSharing };
}
