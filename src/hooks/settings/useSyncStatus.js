import { useSelector } from "react-redux";

/** Null until it has been read. */
export default function useSyncStatus() {
  return useSelector((state) => state.sync.status);
}
