import { useQueryClient } from "@tanstack/react-query";
import { refusalOf } from "../../domain/errors";
import { refusalText } from "../../helpers/errorText";
import { toastError } from "../../helpers/toast";
import { reportError } from "../../services/errorLog";
import useUpgrade from "../settings/useUpgrade";
import { readsDone } from "./queryClient";

/**
 * A function for something that she does. It resolves once the screens show what it wrote, to the
 * action's result, or to undefined after a failure, which is shown by `onRefusal` or in a toast.
 * If it needs Pro and she buys it, it is tried again. If what comes next `coversScreens()`, it
 * doesn't wait for them.
 *
 * It isn't a `useMutation`, which would draw its whole form again before and after each save.
 */
export default function useAction(
  action,
  { failure = "saveFailed", onRefusal, coversScreens } = {},
) {
  const client = useQueryClient();
  const { offerUpgrade } = useUpgrade();

  function show(error) {
    reportError(error, failure);
    const refusal = refusalOf(error, failure);
    if (onRefusal) onRefusal(refusal);
    else toastError(refusalText(refusal));
  }

  return async (...args) => {
    const attempt = async () => action(...args);
    const result = await attempt()
      .catch((error) =>
        error?.code === "proRequired" ? offerUpgrade(attempt) : Promise.reject(error),
      )
      .catch(show);
    if (!coversScreens?.()) await readsDone(client);
    return result;
  };
}
