import { exportApi } from "../../api/exportApi";
import { t } from "../../locales";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";

export default function useYearExport(year, shopIds) {
  const query = useRecords(["year", year, shopIds], () => exportApi.summary(year, shopIds));
  const [shareCsv, isSharing] = useSlowAction(() => exportApi.shareCsv(year, shopIds, t), {
    failure: "shareFailed",
    reread: false,
  });
  return { query, shareCsv, isSharing };
}
