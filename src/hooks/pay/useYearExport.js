import { exportApi } from "../../api/exportApi";
import { t } from "../../locales";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";

export default function useYearExport(year, shopIds) {
  const query = useRecords({
    queryKey: ["year", year, shopIds],
    queryFn: () => exportApi.summary(year, shopIds),
  });
  const [shareCsv, isSharing] = useSlowAction(() => exportApi.shareCsv(year, shopIds, t), {
    failure: "shareFailed",
  });
  return { query, shareCsv, isSharing };
}
