import { keepPreviousData } from "@tanstack/react-query";
import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useHistory(shopId, year) {
  return useRecords({
    queryKey: ["history", shopId, year],
    queryFn: () => payApi.history(shopId, year),
    placeholderData: keepPreviousData,
  });
}
