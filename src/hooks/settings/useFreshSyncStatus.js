import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { lookForOffer } from "../../redux/slice/syncSlice";
import useSyncStatus from "./useSyncStatus";

/** The status, with her cloud asked again for another phone's backup. */
export default function useFreshSyncStatus() {
  const dispatch = useDispatch();
  useEffect(() => void dispatch(lookForOffer({ asked: true })), [dispatch]);
  return useSyncStatus();
}
