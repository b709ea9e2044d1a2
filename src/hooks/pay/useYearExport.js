import { exportApi } from "../../api/exportApi";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useRecords from "../common/useRecords";

export default function useYearExport(year, shopIds) {
  const query = useRecords(["year", year, shopIds], () => exportApi.summary(year, shopIds));
  const [shareCsv, isSharing] = useAction(() => exportApi.shareCsv(year, shopIds, t), {
    failure: "shareFailed",
  });
  return { query, shareCsv, isSharing };
}
