import { createServer } from "node:http";
import { buildServer } from "../app";
import { modelPolisher } from "../polish/model";

const open = [];
afterEach(() => Promise.all(open.splice(0).map((server) => server.close())));

async function start(options) {
  const server = await buildServer({ webRoot: __dirname, ...options });
  open.push(server);
  const address = await server.listen({ host: "127.0.0.1", port: 0 });
  return async (body) => {
    const response = await fetch(`${address}/polish`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  };
}

test("a line comes back polished, and says when it was cut at 200 characters", async () => {
  const post = await start();
  expect(await post({ line: "また来てね" })).toEqual({ status: 200, text: "また来てくださいね。" });
  const text = "😊".repeat(200);
  expect(await post({ line: text })).toEqual({ status: 200, text });
  expect(await post({ line: "😊".repeat(500) })).toEqual({ status: 200, text, cut: true });
});

test.each([
  [{}, 400, /string "line"/],
  [{ line: 5 }, 400, /string "line"/],
  [{ line: " 　" }, 400, /blank/],
  [{ line: "あ".repeat(501) }, 400, /over 500/],
  ["{not json", 400, /JSON/],
  [{ line: "hello", padding: "x".repeat(8192) }, 413, /too large/],
])("bad body %# is refused with the reason", async (body, status, reason) => {
  const post = await start();
  expect(await post(body)).toEqual({ status, error: expect.stringMatching(reason) });
});

test("the 61st call in a minute is refused", async () => {
  const post = await start();
  const statuses = [];
  for (let call = 0; call < 61; call++) statuses.push((await post({ line: "hello" })).status);
  expect(statuses).toEqual([...Array(60).fill(200), 429]);
});

describe("with a self-hosted model", () => {
  async function startWithModel(answer) {
    const seen = [];
    const mock = createServer(async (request, response) => {
      const body = JSON.parse(Buffer.concat(await request.toArray()));
      seen.push({ body, authorization: request.headers.authorization });
      answer(response);
    });
    await new Promise((listening) => mock.listen(0, "127.0.0.1", listening));
    open.push({ close: () => mock.close().closeAllConnections() });
    const url = `http://127.0.0.1:${mock.address().port}/v1/chat/completions`;
    const polish = modelPolisher({ url, model: "local", key: "secret", timeoutMs: 1000 });
    return { seen, post: await start({ polish }) };
  }

  test("only the line is passed on", async () => {
    const { seen, post } = await startWithModel((response) =>
      response.end(JSON.stringify({ choices: [{ message: { content: " Thank you. " } }] })),
    );
    expect(await post({ line: "thx", name: "Tanaka" })).toEqual({
      status: 200,
      text: "Thank you.",
    });
    const messages = [
      expect.objectContaining({ role: "system" }),
      { role: "user", content: "thx" },
    ];
    expect(seen).toEqual([{ authorization: "Bearer secret", body: { model: "local", messages } }]);
  });

  test.each([
    ["refuses", (response) => response.writeHead(401).end()],
    ["answers in another shape", (response) => response.end("{}")],
    ["never answers", () => {}],
  ])("a model that %s gives a 502", async (_, answer) => {
    const { post } = await startWithModel(answer);
    expect(await post({ line: "thx" })).toEqual({
      status: 502,
      error: "the model gave no usable answer",
    });
  });
});
