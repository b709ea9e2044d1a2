import { useMutation } from "@tanstack/react-query";
import useAction from "./useAction";

/** `[run, isRunning]`, for an action that she waits for: a store, a cloud, a file. */
export default function useSlowAction(action, options) {
  const run = useAction(action, options);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (args) => run(...args),
    networkMode: "always",
    gcTime: 0,
  });
  return [(...args) => mutateAsync(args), isPending];
}
