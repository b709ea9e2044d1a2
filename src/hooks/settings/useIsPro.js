import { useQuery } from "@tanstack/react-query";
import { proApi } from "../../api/proApi";

export default function useIsPro() {
  return useQuery({ queryKey: ["pro"], queryFn: proApi.isActive }).data === true;
}
