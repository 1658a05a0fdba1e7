import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { PACKAGE_ROOT } from "@/server/util/paths";

interface Options {
  env?: Record<string, string>;
  cwd?: string;
  stdin?: string;
}

/** The `courier` command in a process of its own, without the caller's settings. */
export function spawnCourier(args: string[], { env, cwd, stdin = "" }: Options = {}) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(COURIER_|DATABASE_URL)/.test(name),
  );
  const child = spawn(process.execPath, [join(PACKAGE_ROOT, "scripts/courier.mjs"), ...args], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env } as NodeJS.ProcessEnv,
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text) => (output.stderr += text));
  child.stdin.end(stdin);
  const ended = once(child, "close").then(([code]) => ({ code: code as number | null, ...output }));
  return {
    child,
    output,
    ended,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

export function runCourier(args: string[], options?: Options) {
  return spawnCourier(args, options).ended;
}

/** Starts `serve` or `demo` and waits until it prints its address. */
export async function startCourier(args: string[], options?: Options) {
  const command = spawnCourier(args, options);
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on("data", () => {
      const [address] = /https?:\/\/\S+(?=\n)/.exec(command.output.stdout) ?? [];
      if (address) resolve(address);
    });
    void command.ended.then(({ stderr }) =>
      reject(new Error(`courier ${args[0]} stopped: ${stderr}`)),
    );
  });
  return { ...command, url };
}
