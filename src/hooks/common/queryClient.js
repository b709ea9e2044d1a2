import { notifyManager, QueryClient } from "@tanstack/react-query";

// By default each result waits for a timer, which can push it past the next frame.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

// Records are local: without "always", React Query would hold reads back while offline.
export const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });
