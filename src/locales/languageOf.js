/** One language from its features' files. Each feature keeps its own refusals under `errors`. */
export const languageOf = (parts) => ({
  ...Object.assign({}, ...parts),
  errors: Object.assign({}, ...parts.map((part) => part.errors)),
});
