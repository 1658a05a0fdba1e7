import { existsSync } from "node:fs";
import { join, resolve, sep } from "node:path";
import fastifyStatic from "@fastify/static";
import type { App } from "./access";
import { notFound } from "./errors";

// Expo puts a hash of the content in these files' names.
const HASHED = [`${sep}_expo${sep}`, `${sep}assets${sep}`];

/** Serves the web build, and its page for any address of the app's own. */
export async function serveWebApp(app: App, webDir: string): Promise<void> {
  const root = resolve(webDir);
  const isBuilt = (): boolean => existsSync(join(root, "index.html"));
  await app.register(fastifyStatic, {
    root,
    serve: false,
    cacheControl: false,
    setHeaders(response, path) {
      const lasting = HASHED.some((folder) => path.slice(root.length).startsWith(folder));
      response.setHeader(
        "cache-control",
        lasting ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  app.get<{ Params: { "*": string } }>("/*", { config: { access: "anyone" } }, (request, reply) =>
    reply.sendFile(request.params["*"] || "index.html"),
  );
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== "GET" || !request.headers.accept?.includes("text/html"))
      throw notFound("That address");
    return isBuilt()
      ? reply.sendFile("index.html")
      : reply
          .code(404)
          .type("text/plain")
          .send("The web app is not built. Run: npm run build:web\n");
  });
}
