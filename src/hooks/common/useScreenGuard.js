import { useEffect } from "react";
import { useSelector } from "react-redux";
import { reportError } from "../../services/errorLog";
import { screenGuard } from "../../services/screenGuard";

export default function useScreenGuard() {
  const allowsScreenshots = useSelector((state) => state.privacy.choices.allowsScreenshots);
  useEffect(() => {
    if (allowsScreenshots) return undefined;
    screenGuard.raise().catch((error) => reportError(error, "screenGuard"));
    // Android can end the window and keep the script, and lowering then fails with nothing to lower.
    return () => void screenGuard.lower().catch(() => {});
  }, [allowsScreenshots]);
}
