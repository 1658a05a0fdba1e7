import { expect, it } from "vitest";
import { z } from "zod";
import { newId } from "@/lib/ids.web";

it("makes distinct version 4 UUIDs in a browser", () => {
  const ids = Array.from({ length: 1000 }, newId);
  expect(new Set(z.array(z.uuidv4()).parse(ids)).size).toBe(1000);
});
