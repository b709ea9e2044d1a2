import useRecords from "../common/useRecords";
import { statementInFullQuery } from "./queries";

export default function useStatementInFull(place) {
  return useRecords(statementInFullQuery(place));
}
