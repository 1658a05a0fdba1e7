import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";

const ROOT = join(import.meta.dirname, "../..");

it("uses nothing that needs Reanimated, which the bundles leave out", () => {
  const sources = ["app", "screens", "components", "hooks"].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: "utf8" })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => join(folder, name)),
  );
  const needsIt = /react-native-reanimated|["\s:]animate-\w|["\s:]transition(-\w|")/;
  expect(sources.length).toBeGreaterThan(20);
  expect(sources.filter((name) => needsIt.test(readFileSync(join(ROOT, name), "utf8")))).toEqual(
    [],
  );
});
