import { constants } from "node:zlib";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { polishRoute } from "./polish/route.js";
import { polishByRules } from "./polish/rules.js";

const BODY_LIMIT_BYTES = 8 * 1024;
const REQUEST_MS = 10_000;
// Longer than a model may take to answer.
const IDLE_MS = 15_000;

const SECURITY = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // SQLite is WebAssembly, and React Native's styles are inline.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      // The build's settings may name another server for Improve.
      connectSrc: ["'self'", "https:"],
      frameSrc: ["'self'", "blob:"],
      frameAncestors: ["'self'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
    },
  },
  // This server speaks plain HTTP. A proxy that adds TLS decides whether to insist on it.
  strictTransportSecurity: false,
};

const COMPRESSION = {
  encodings: ["br", "gzip"],
  // Brotli's best takes many seconds over the script, for a tenth less.
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } },
  globalDecompression: false,
};

// Expo puts a hash of the content in the name of each script and asset.
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;

function setHeaders(response, path) {
  const caching = HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
  response.setHeader("cache-control", caching);
  // The static plugin leaves this off a file that was compressed beforehand.
  response.setHeader("vary", "accept-encoding");
}

/** The web build and `POST /polish`. There is no logger: no line and no caller is written down. */
export async function buildServer({
  webRoot,
  polish = polishByRules,
  trustProxy = false,
  requestMs = REQUEST_MS,
}) {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy,
    connectionTimeout: IDLE_MS,
    requestTimeout: requestMs,
    // Node looks for late requests only every 30 seconds unless told otherwise.
    http: { headersTimeout: requestMs, connectionsCheckingInterval: requestMs / 10 },
  });
  await server.register(helmet, SECURITY);
  await server.register(compress, COMPRESSION);
  await server.register(polishRoute, { polish });
  await server.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    setHeaders,
  });
  return server;
}
