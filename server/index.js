#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { buildServer } from "./app.js";
import { modelPolisher } from "./polish/model.js";

// The browser keeps her records by address, so the port never moves by itself.
const DEFAULT_PORT = 8417;
const { HOST, PORT, TRUST_PROXY, POLISH_MODEL_URL, POLISH_MODEL, POLISH_MODEL_KEY } = process.env;

const server = await buildServer({
  webRoot: fileURLToPath(new URL("../dist", import.meta.url)),
  trustProxy: TRUST_PROXY || false,
  polish: POLISH_MODEL_URL
    ? modelPolisher({ url: POLISH_MODEL_URL, model: POLISH_MODEL, key: POLISH_MODEL_KEY })
    : undefined,
});

try {
  const address = await server.listen({
    host: HOST || "127.0.0.1",
    port: Number(PORT || DEFAULT_PORT),
  });
  console.log(`Pay Note is at ${address}`);
} catch (error) {
  console.error(`Pay Note could not start: ${error.message}`);
  console.error("Stop what is using the port, or set PORT. Each port has its own records.");
  process.exit(1);
}
