import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useLayoutEffect, useRef } from "react";
import { refusalOf } from "../../domain/errors";
import { refusalText } from "../../helpers/errorText";
import { toastError } from "../../helpers/toast";
import useUpgrade from "../settings/useUpgrade";
import { whileBusy } from "./busy";
import { rereadAfterWrite } from "./reread";

/**
 * A stable function for something that she does. Afterwards the screens read their records again,
 * unless `reread` is false. A failure is always shown: by `onRefusal`, or else in a toast.
 *
 * It isn't a `useMutation`, which would draw its whole form again before and after each save.
 */
export default function useAction(
  action,
  { failure = "saveFailed", onRefusal, reread = true } = {},
) {
  const client = useQueryClient();
  const { offerUpgrade } = useUpgrade();

  async function run(...args) {
    try {
      return await action(...args);
    } catch (error) {
      const refusal = refusalOf(error, failure);
      if (refusal.code === "proRequired") offerUpgrade();
      else if (onRefusal) onRefusal(refusal);
      else toastError(refusalText(refusal));
      return undefined;
    } finally {
      // Also after a failure, which can follow a write that was saved.
      if (reread) await rereadAfterWrite(client);
    }
  }

  const latest = useRef(run);
  useLayoutEffect(() => void (latest.current = run));
  return useCallback((...args) => whileBusy(() => latest.current(...args)), []);
}
