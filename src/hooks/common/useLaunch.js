import { focusManager, useQueryClient } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { launch } from "../../redux/slice/sessionSlice";
import { startSync } from "../../redux/slice/syncSlice";
import { followChanges, readAllAgain } from "./queryClient";

/** Opens the database, then follows the app in and out of the foreground. */
export default function useLaunch() {
  const client = useQueryClient();
  const dispatch = useDispatch();
  const phase = useSelector((state) => state.session.phase);
  const failure = useSelector((state) => state.session.failure);
  const loads = useSelector((state) => state.session.loads);

  useEffect(() => followChanges(client), [client]);
  useEffect(() => void dispatch(launch()).finally(hideSplash), [dispatch]);

  useEffect(() => (loads === 0 ? undefined : dispatch(startSync())), [dispatch, loads]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      // The business day may have turned while she was away.
      if (state === "active") readAllAgain(client);
    });
    return () => subscription.remove();
  }, [client]);

  return { phase, failure, loads, retry: () => dispatch(launch()) };
}
