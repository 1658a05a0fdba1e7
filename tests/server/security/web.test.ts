import { randomBytes } from "node:crypto";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it, vi } from "vitest";
import { sharedServer } from "@/tests/support/sharedServer";

const home = mkdtempSync(join(tmpdir(), "courier-web-"));
const webDir = join(home, "web");
const [page, bundle] = [2000, 500_000].map((size) => randomBytes(size).toString("hex"));
mkdirSync(join(webDir, "_expo"), { recursive: true });
writeFileSync(join(webDir, "index.html"), page);
writeFileSync(join(webDir, "_expo", "app.js"), bundle);
writeFileSync(join(home, "private.txt"), "private");
afterAll(() => rmSync(home, { recursive: true }));

const server = sharedServer({ webDir });
const browse = (path) => fetch(server.url + path, { headers: { accept: "text/html" } });

it("serves the bundle, and the page at the app's addresses, gzipped and without a warning", async () => {
  const warn = vi.spyOn(process, "emitWarning");
  for (const [path, text, cache] of [
    ["/_expo/app.js", bundle, "immutable"],
    ["/", page, "no-cache"],
    ["/run/stop/1", page, "no-cache"],
    ["/_expo", page, "no-cache"],
  ]) {
    const response = await browse(path);
    expect(response.headers.get("content-encoding")).toBe("gzip");
    expect(response.headers.get("cache-control")).toContain(cache);
    expect(await response.text()).toBe(text);
  }
  expect(warn).not.toHaveBeenCalled();
});

it("serves nothing outside its folder, and answers other clients in JSON", async () => {
  for (const path of ["/..%2fprivate.txt", "/_expo%2f..%2f..%2fprivate.txt", "/%00", "/gone.js"]) {
    expect(await server.nobody.get(path)).toMatchObject({
      status: 404,
      body: { code: "not_found" },
    });
  }
  expect((await server.nobody.post("/run", {})).body.code).toBe("not_found");
});
