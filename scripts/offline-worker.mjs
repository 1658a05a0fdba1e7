// The service worker that lets the web build open with no network. It is added after the export,
// because anything in public/ would be copied into the phone builds too.
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, sep } from "node:path";

// Runs in the browser. It keeps the app's own files only, never an answer of the API.
function worker(version, files) {
  const SLOW_PAGE_MS = 3000;
  const kept = (path) => caches.match(path, { cacheName: version, ignoreVary: true });

  async function page(request) {
    const fresh = fetch(request);
    const slow = new Promise((resolve) => setTimeout(resolve, SLOW_PAGE_MS));
    const answer = await Promise.race([fresh.catch(() => undefined), slow]);
    return answer && answer.status < 500 ? answer : ((await kept("/")) ?? fresh);
  }

  async function dropOlder() {
    for (const name of await caches.keys()) if (name !== version) await caches.delete(name);
  }

  self.addEventListener("install", (event) => {
    const filled = caches.open(version).then((cache) => cache.addAll(["/", ...files]));
    event.waitUntil(filled.then(() => self.skipWaiting()));
  });
  self.addEventListener("activate", (event) => event.waitUntil(dropOlder()));
  self.addEventListener("fetch", (event) => {
    const { request } = event;
    const { pathname } = new URL(request.url);
    if (request.mode === "navigate") event.respondWith(page(request));
    else if (files.includes(pathname)) {
      event.respondWith(kept(pathname).then((answer) => answer ?? fetch(request)));
    }
  });
}

export function addOfflineWorker(folder) {
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => /^(_expo|assets)\b/.test(name) && statSync(join(folder, name)).isFile())
    .map((name) => encodeURI(`/${name.split(sep).join("/")}`))
    .sort();
  // The files' names hold their hashes.
  const version = createHash("sha256")
    .update(readFileSync(join(folder, "index.html")))
    .update(files.join())
    .digest("hex");
  const source = `(${worker})(${JSON.stringify(version)}, ${JSON.stringify(files)});\n`;
  writeFileSync(join(folder, "offline.js"), source);
}
