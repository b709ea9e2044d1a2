import { reportError } from "./errorLog";

export function reportUncaught() {
  addEventListener("error", ({ error }) => error && reportError(error, "uncaught"));
  addEventListener("unhandledrejection", ({ reason }) => reportError(reason, "uncaught"));
}
