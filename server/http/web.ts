import { existsSync, statSync } from "node:fs";
import { join, posix, resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyReply } from "fastify";
import type { App } from "./access";
import { notFound } from "./errors";

// Expo puts a hash of the content in these files' names.
const HASHED = /^\/(_expo|assets)\//;
const PAGE = "index.html";

function sendFile(reply: FastifyReply, name: string): FastifyReply {
  const caching = HASHED.test(name) ? "public, max-age=31536000, immutable" : "no-cache";
  return reply.header("cache-control", caching).sendFile(name);
}

/** Serves the web build, and its page for any address of the app's own. */
export async function serveWebApp(app: App, webDir: string): Promise<void> {
  const root = resolve(webDir);
  const holds = (name: string): boolean =>
    existsSync(join(root, name)) && statSync(join(root, name)).isFile();
  await app.register(fastifyStatic, { root, serve: false, cacheControl: false });
  // The file is chosen before it is sent: each miss of sendFile adds listeners to the response.
  app.get<{ Params: { "*": string } }>("/*", { config: { access: "anyone" } }, (request, reply) => {
    const name = posix.normalize(`/${request.params["*"] || PAGE}`);
    if (holds(name)) return sendFile(reply, name);
    if (!request.headers.accept?.includes("text/html")) throw notFound("That address");
    return holds(PAGE)
      ? sendFile(reply, PAGE)
      : reply
          .code(404)
          .type("text/plain")
          .send("The web app is not built. Run: npm run build:web\n");
  });
  app.setNotFoundHandler(() => {
    throw notFound("That address");
  });
}
