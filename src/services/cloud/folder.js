/** A browser has no cloud folder of its own: there, backups are files that she saves. */
export const cloudFolder = { kind: null, reach: async () => "unavailable" };
