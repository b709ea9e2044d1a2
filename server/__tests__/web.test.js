import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliDecompressSync, gunzipSync, gzipSync } from "node:zlib";
import { buildServer } from "../app";

const SCRIPT = "index-966db79b2627126a13bf44b42fe24e0f.js";
const SOURCE = "console.log('Pay Note');\n".repeat(4000);
const webRoot = mkdtempSync(join(tmpdir(), "pay-note-web-"));
let server;

beforeAll(async () => {
  writeFileSync(join(webRoot, SCRIPT), SOURCE);
  writeFileSync(join(webRoot, "index.html"), "<!doctype html>");
  server = await buildServer({ webRoot, requestMs: 1000 });
  await server.listen({ host: "127.0.0.1", port: 0 });
});
afterAll(() => server.close().then(() => rmSync(webRoot, { recursive: true })));

/** The answer as it was sent, which `fetch` would unpack. */
async function ask({ url: path, payload, ...options }) {
  const { port } = server.server.address();
  const sent = request({ host: "127.0.0.1", port, path, agent: false, ...options }).end(payload);
  const [response] = await once(sent, "response");
  const { statusCode, headers } = response;
  return { statusCode, headers, rawPayload: Buffer.concat(await response.toArray()) };
}

test.each([
  ["br", brotliDecompressSync],
  ["gzip", gunzipSync],
])("the script is sent in %s, to be kept for a year", async (encoding, unpack) => {
  const { headers, rawPayload } = await ask({
    url: `/${SCRIPT}`,
    headers: { "accept-encoding": encoding },
  });
  expect(headers).toMatchObject({
    "content-encoding": encoding,
    "cache-control": "public, max-age=31536000, immutable",
  });
  expect(unpack(rawPayload).toString()).toBe(SOURCE);
});

test("the page is asked for afresh each time, under headers that suit plain HTTP", async () => {
  const { headers } = await ask({ url: "/" });
  expect(headers).toMatchObject({
    "cache-control": "no-cache",
    "x-content-type-options": "nosniff",
    "referrer-policy": "no-referrer",
    "content-security-policy": expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
  });
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  expect(headers).not.toHaveProperty("strict-transport-security");
  const again = await ask({ url: "/", headers: { "if-none-match": headers.etag } });
  expect(again.statusCode).toBe(304);
});

test("a compressed body is never inflated", async () => {
  const { statusCode } = await ask({
    method: "POST",
    url: "/polish",
    headers: { "content-type": "application/json", "content-encoding": "gzip" },
    payload: gzipSync('{"line":"hello"}'),
  });
  expect(statusCode).toBe(400);
});

test.each([
  ["headers", "GET / HTTP/1.1\r\nhost: a\r\n"],
  [
    "body",
    "POST /polish HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{",
  ],
])("a request that stalls in its %s is closed", async (_, start) => {
  const socket = connect(server.server.address().port, "127.0.0.1");
  await once(socket, "connect");
  socket.write(start);
  expect(Buffer.concat(await socket.toArray()).toString()).toMatch(/^HTTP\/1.1 408/);
});
