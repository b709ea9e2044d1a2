import { useQuery } from "@tanstack/react-query";
import { useId } from "react";

/** Read once, and never from the cache: an editor that opened on an old copy would save it back. */
export default function useEditorRecord(queryFn) {
  return useQuery({ queryKey: ["editor", useId()], queryFn, staleTime: "static", gcTime: 0 });
}
