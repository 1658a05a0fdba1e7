import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { pngBytes } from "@/tests/support/builders";

/** JSON that JSON.stringify cannot write. Sent as a string, it is spliced in by `toJson`. */
const RAW = {
  "<deep>": "[".repeat(20_000) + "]".repeat(20_000),
  "<deep object>": '{"a":'.repeat(20_000) + "1" + "}".repeat(20_000),
  "<infinite>": "1e999",
  "<long number>": "9".repeat(400),
  "<prototype>": '{"__proto__":{"role":"staff"}}',
};

export function toJson(value: unknown) {
  const json = JSON.stringify(value) ?? "";
  return json.replace(/"(<[a-z ]+>)"/g, (whole, name) => RAW[name] ?? whole);
}

// oxfmt-ignore
const AWKWARD = [
  undefined, null, true, [], {}, [null], [[]], { length: 2 ** 32 }, { toString: 1 },
  "", " ", "\0", "a\0b", "\ud800", "x\udc00", "'); drop table users; --", '{"a"}\\', "é".repeat(70_000),
  0, -1, 0.001, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308,
  "2027-02-30", "0000-00-00", "2027-02-29T10:00:00Z", "0000-01-01T00:00:00Z", "1900-01-01T00:00:00+23:59",
  "8999-12-31T23:59:59.999999999-23:59", "+275760-09-13T00:00:00Z", "2027-01-06T24:00:60Z",
  "00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
  ...Object.keys(RAW),
];

const junkValue = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom<unknown>(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: "binary" }) },
);

type Path = string[];

function pathsIn(value: unknown): Path[] {
  const entries = typeof value === "object" && value ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, item]) => pathsIn(item).map((path) => [key, ...path]))];
}

function replaced(value: any, [key, ...rest]: Path, junk: unknown): unknown {
  if (key === undefined) return junk;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaced(value[key], rest, junk);
  return copy;
}

/** Its first `clientId` is new, or a stored answer would hide the junk. */
function spoil(body: unknown, path: Path, junk: unknown) {
  const fresh = JSON.stringify(body).replace(/"clientId":"[^"]+"/, `"clientId":"${randomUUID()}"`);
  return replaced(JSON.parse(fresh), path, junk);
}

/** A valid body with one part replaced. */
export function mutated(body: unknown) {
  return fc
    .tuple(fc.constantFrom(...pathsIn(body)), junkValue)
    .map(([path, junk]) => spoil(body, path, junk));
}

/** The likeliest junk in every part of a body, which chance alone would miss. */
export function sweep(body: unknown) {
  const likeliest = [null, {}, "a\0\ud800", 2 ** 31, "<deep>"];
  return pathsIn(body).flatMap((path) => likeliest.map((junk) => spoil(body, path, junk)));
}

const png = pngBytes();

export const junkBytes = fc.oneof(
  fc.uint8Array({ maxLength: 200 }),
  fc.nat(png.length - 1).map((length) => png.subarray(0, length)),
  fc
    .tuple(
      fc.constantFrom("89504e470d0a1a0a", "ffd8ffe0", "255044462d", "504b0304", "1f8b08", "494433"),
      fc.uint8Array({ maxLength: 80 }),
    )
    .map(([start, rest]) => Buffer.concat([Buffer.from(start, "hex"), rest])),
);

// oxfmt-ignore
export const junkSegment = fc.oneof(
  fc.constantFrom("%", "%00", "%ff", "%ed%a0%80", "%2e%2e%2fx", "%5c", "-1", "1e21", "9007199254740991", "NaN", "null", "a".repeat(3000)),
  fc.uuid(),
  fc.string({ unit: "grapheme" }).map(encodeURIComponent),
);

// oxfmt-ignore
export const junkContentType = fc.constantFrom(
  "", ";", "text/plain", "application/xml", "application/json; charset=utf-16", "multipart/form-data", "application/x-www-form-urlencoded", "image/png",
);
