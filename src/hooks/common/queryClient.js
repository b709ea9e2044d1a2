import { notifyManager, QueryCache, QueryClient } from "@tanstack/react-query";
import { appApi } from "../../api/appApi";
import { reportError } from "../../services/errorLog";

// By default each result waits for a timer, which can push it past the next frame.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportError(error, "read") }),
    // Records are local: without "always", React Query would hold reads back while offline.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    },
  });

const isAside = (query) => Boolean(query.meta?.isAside());
const IN_VIEW = { predicate: (query) => !isAside(query) };

export async function readAllAgain(client) {
  // A closed screen must not open on the figures from before.
  client.removeQueries({ type: "inactive" });
  // Invalidating alone would let a query's first read, begun before the change, stand.
  client.cancelQueries();
  const aside = client.getQueryCache().findAll({ predicate: isAside });
  await client.invalidateQueries(IN_VIEW);
  if (aside.length === 0) return;
  // The next frame answers her tap, and the other tabs have the one after.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  requestAnimationFrame(() => client.invalidateQueries({ predicate: (it) => aside.includes(it) }));
}

/** The one subscriber that keeps screens fresh. Gives a function that stops it. */
export const followChanges = (client) => appApi.onChange(() => readAllAgain(client));

/** Resolves once the reads under way for what she sees have ended. It starts none. */
export const readsDone = (client) =>
  client.refetchQueries({ ...IN_VIEW, fetchStatus: "fetching" }, { cancelRefetch: false });
