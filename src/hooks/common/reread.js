// How screens follow writes. A query is "far" when `useScreenMeta` says that its screen is.

const PAUSE_MS = 250;

const isFar = (query) => query.meta?.isFar() === true;

export const rereadNear = (client, options) =>
  client.refetchQueries({ type: "active", predicate: (query) => !isFar(query) }, options);

let catchUp;

/** Near screens read again at once, and far ones when she pauses. */
export function rereadAfterWrite(client) {
  // A closed screen must not open on the figures from before the write.
  client.removeQueries({ type: "inactive" });
  client.invalidateQueries({ refetchType: "none" });

  clearTimeout(catchUp);
  catchUp = setTimeout(
    () => client.refetchQueries({ type: "active", predicate: ({ state }) => state.isInvalidated }),
    PAUSE_MS,
  );
  return rereadNear(client);
}
