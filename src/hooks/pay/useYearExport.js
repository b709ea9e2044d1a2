import { exportApi } from "../../api/exportApi";
import { t } from "../../locales";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";
import { yearQuery } from "./queries";

export default function useYearExport(year, shopIds) {
  const query = useRecords(yearQuery(year, shopIds));
  const [shareCsv, isSharing] = useSlowAction(() => exportApi.shareCsv(year, shopIds, t), {
    failure: "shareFailed",
  });
  return { query, shareCsv, isSharing };
}
