// npm runs `prepare` when it packs this package or installs it from git, which need the builds,
// and also after an install in a checkout, which should not wait for them.
import { realpathSync } from "node:fs";
import { installIfNeeded, ROOT, runNode } from "./checkout.mjs";

const { npm_command: command = "", npm_config_local_prefix: project = ROOT } = process.env;
const inCheckout = realpathSync(project) === realpathSync(ROOT);

if (!inCheckout || ["pack", "publish", "run", "run-script"].includes(command)) {
  installIfNeeded();
  runNode(["scripts/build-server.mjs"]);
  runNode(["scripts/build-web.mjs"]);
}
