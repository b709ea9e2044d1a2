import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { expoExport, ROOT } from "./run.js";

const SOURCES = ["App.js", "index.js", "app.json", "src", "assets", "public", "package-lock.json"];
const DIST = join(ROOT, "dist");
const STAMP = join(DIST, ".stamp");

function hashOf(names, extra = "") {
  const hash = createHash("sha256").update(extra);
  const add = (name) => {
    const path = join(ROOT, name);
    if (!existsSync(path) || name.endsWith("__tests__")) return;
    if (!statSync(path).isDirectory()) return void hash.update(name).update(readFileSync(path));
    for (const child of readdirSync(path).sort()) add(join(name, child));
  };
  names.forEach(add);
  return hash.digest("hex");
}

// Metro's cache doesn't notice these, since Babel writes them into other files.
const inlined = hashOf(
  [".env", ".env.local", "babel.config.cjs", "metro.config.cjs", "src/db/migrations"],
  JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"))),
);
const stamp = `${inlined} ${hashOf(SOURCES)}`;
const built = existsSync(STAMP) ? readFileSync(STAMP, "utf8") : "";

if (built !== stamp) {
  expoExport("--platform", "web", ...(built.startsWith(inlined) ? [] : ["--clear"]));
  // Compressed once here, and not by the server for each new visitor.
  for (const name of readdirSync(DIST, { recursive: true }).filter((it) =>
    /\.(js|wasm)$/.test(it),
  )) {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(
      join(DIST, `${name}.br`),
      brotliCompressSync(readFileSync(join(DIST, name)), { params }),
    );
  }
  writeFileSync(STAMP, stamp);
}
