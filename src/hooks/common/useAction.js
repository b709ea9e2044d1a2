import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { refusalOf } from "../../domain/errors";
import { refusalText } from "../../helpers/errorText";
import { toastError } from "../../helpers/toast";
import useUpgrade from "../settings/useUpgrade";

/**
 * `[run, isRunning]` for something that she does. Afterwards the records on screen are read again,
 * and a failure is always shown: by `onRefusal`, or else in a toast.
 */
export default function useAction(action, { failure = "saveFailed", onRefusal } = {}) {
  const client = useQueryClient();
  const { offerUpgrade } = useUpgrade();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (args) => action(...args),
    onSuccess: () => void client.invalidateQueries(),
    onError(error) {
      const refusal = refusalOf(error, failure);
      if (refusal.code === "proRequired") offerUpgrade();
      else if (onRefusal) onRefusal(refusal);
      else toastError(refusalText(refusal));
    },
  });
  return [useCallback((...args) => mutateAsync(args).catch(() => {}), [mutateAsync]), isPending];
}
