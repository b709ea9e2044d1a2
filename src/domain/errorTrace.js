// A message can quote her records: Drizzle's holds its query's parameters. So a trace keeps only
// these stock phrases of it, and the places in the code.
const STOCK_PHRASES =
  /(?:UNIQUE|NOT NULL|FOREIGN KEY|CHECK) constraint failed|no such (?:table|column)|disk I\/O error|database is locked|disk image is malformed|not a database|readonly database|unable to open|out of memory|Failed query|is not (?:a function|defined|iterable)|of (?:undefined|null)|Maximum (?:call stack|update depth)|Minified React error #\d+/g;
const FRAME = /^(?:\s+at (?:async )?([\w$.]+ )?|([\w$.]*)@).*?([\w.-]+:\d+:\d+)\)?$/;
const MOST_FRAMES = 8;
const MOST_CAUSES = 3;

function framesOf({ stack = "", message }) {
  const lines = String(stack).replace(message, "").split("\n");
  return lines
    .map((line) => FRAME.exec(line))
    .filter(Boolean)
    .slice(0, MOST_FRAMES)
    .map(([, v8Name, name, place]) => `  at ${(v8Name ?? name ?? "").trim() || "?"} ${place}`);
}

/** What went wrong and where in the code, with nothing that she entered. */
export function traceOf(error, depth = 0) {
  if (typeof error?.message !== "string") return `Thrown ${typeof error}`;
  const kind = /^\w+$/.test(error.name ?? "") ? error.name : "Error";
  const phrases = new Set(error.message.match(STOCK_PHRASES));
  const cause =
    error.cause && depth < MOST_CAUSES ? [`Caused by ${traceOf(error.cause, depth + 1)}`] : [];
  return [[kind, ...phrases].join(": "), ...framesOf(error), ...cause].join("\n");
}
