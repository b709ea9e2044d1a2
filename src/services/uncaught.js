import { reportError } from "./errorLog";

/** Logs what nothing caught. React Native's own handler then runs, which ends the app if it must. */
export function reportUncaught() {
  const { ErrorUtils, HermesInternal } = globalThis;
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportError(error, "uncaught").then(() => usual(error, isFatal)),
  );
  // React Native follows rejections only in development.
  if (__DEV__) return;
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reportError(error, "uncaught"),
  });
}
