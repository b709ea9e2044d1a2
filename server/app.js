import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { polishRoute } from "./polish/route.js";
import { polishByRules } from "./polish/rules.js";

const BODY_LIMIT_BYTES = 8 * 1024;

/** The web build and `POST /polish`. There is no logger: no line and no caller is written down. */
export async function buildServer({ webRoot, polish = polishByRules, trustProxy = false }) {
  const server = Fastify({ bodyLimit: BODY_LIMIT_BYTES, trustProxy });
  await server.register(polishRoute, { polish });
  await server.register(fastifyStatic, { root: webRoot });
  return server;
}
