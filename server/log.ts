import { driverError, errorCode } from "@/server/db/errors";

export type Report = (what: string, error: unknown) => void;

const REPEAT_MS = 5000;

/** Writes each error as a line of JSON, without anything that users typed. */
export function createReport(write: (line: string) => void): Report {
  const lastWritten = new Map<string, number>();
  return (what, error) => {
    const code = errorCode(error);
    // An outage fails thousands of requests in the same way.
    const key = `${what} ${code}`;
    if (Date.now() - (lastWritten.get(key) ?? 0) < REPEAT_MS) return;
    lastWritten.set(key, Date.now());
    const { name, message, stack } = driverError(error);
    // These messages quote the offending value.
    const quotesInput = code.startsWith("22") || name === "SyntaxError";
    const frames = stack
      ?.split("\n")
      .filter((line) => line.startsWith("    at "))
      .map((line) => line.trim());
    const time = new Date().toISOString();
    write(`${JSON.stringify({ time, what, code, error: quotesInput ? name : message, frames })}\n`);
  };
}
