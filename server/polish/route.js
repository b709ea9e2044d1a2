import { createHmac, randomBytes } from "node:crypto";
import rateLimit from "@fastify/rate-limit";
import { cutReply, polishRequestSchema } from "../../src/domain/drafts/index.js";

const CALLS_PER_MINUTE = 60;

function reasonOf({ message }) {
  const [code, limit] = message.split(":");
  if (code === "required") return "line is blank";
  if (code === "tooLong") return `line is over ${limit} characters`;
  return 'the body must be JSON with a string "line"';
}

export async function polishRoute(server, { polish }) {
  // Callers are counted under a secret that dies with the process, so no address is kept.
  const secret = randomBytes(32);
  await server.register(rateLimit, {
    max: CALLS_PER_MINUTE,
    timeWindow: "1 minute",
    keyGenerator: (request) => createHmac("sha256", secret).update(request.ip).digest("base64"),
  });

  // Only a status is passed on from the model: its own message could quote the line.
  server.setErrorHandler((error, request, reply) => {
    const refused = error.statusCode >= 400 && error.statusCode < 500;
    reply.code(refused ? error.statusCode : 502);
    return { error: refused ? error.message : "the model gave no usable answer" };
  });

  server.post("/polish", async (request, reply) => {
    const body = polishRequestSchema.safeParse(request.body);
    if (!body.success) return reply.code(400).send({ error: reasonOf(body.error.issues[0]) });
    const whole = await polish(body.data.line);
    const text = cutReply(whole);
    reply.header("cache-control", "no-store");
    return text === whole ? { text } : { text, cut: true };
  });
}
