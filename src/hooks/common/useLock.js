import { useEffect, useEffectEvent } from "react";
import { AppState, Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { appLeft, unlock } from "../../redux/slice/privacySlice";
import useAction from "./useAction";

/** Locks when she leaves the app. The phone asks her once by itself, as soon as she is back. */
export default function useLock() {
  const dispatch = useDispatch();
  const isLocked = useSelector((state) => state.privacy.isLocked);
  const ask = useAction(() => dispatch(unlock()), { failure: "lockFailed" });
  const askByItself = useEffectEvent(() => ask());

  useEffect(() => {
    const leaving = AppState.addEventListener(
      "change",
      (state) => state === "background" && dispatch(appLeft()),
    );
    return () => leaving.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    // The check itself takes the app out of the front and back, so asking each time would loop.
    let hasAsked = false;
    function askOnce(state) {
      if (hasAsked || state !== "active") return;
      hasAsked = true;
      askByItself();
    }
    askOnce(AppState.currentState);
    const returning = AppState.addEventListener("change", askOnce);
    return () => returning.remove();
  }, [isLocked]);

  return { isLocked, ask };
}
