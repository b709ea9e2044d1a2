import { notifyManager, QueryClient } from "@tanstack/react-query";

const QUIET_MS = 250;

// By default each result waits for a timer, which can push it past the next frame.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

// Records are local: without "always", React Query would hold reads back while offline.
export const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });

const isHidden = (query) => query.meta?.isHidden() === true;

export const rereadShown = (client, options) =>
  client.refetchQueries({ type: "active", predicate: (query) => !isHidden(query) }, options);

let catchUp;

/** What she can see is read again at once, and the other tabs when she pauses. */
export function rereadAfterWrite(client) {
  // A closed screen must not open on the figures from before the write.
  client.removeQueries({ type: "inactive" });
  clearTimeout(catchUp);
  catchUp = setTimeout(() => client.refetchQueries({ predicate: isHidden }), QUIET_MS);
  return rereadShown(client);
}
