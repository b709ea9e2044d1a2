/** A phone runs one copy of the app, and keeps its files. */
export const claimStorage = async () => {};
