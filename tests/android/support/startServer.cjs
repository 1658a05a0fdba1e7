const { spawn } = require("node:child_process");
const { once } = require("node:events");
const compileStyles = require("./compileStyles.cjs");

/** One real server for the whole run, in a process of its own. */
module.exports = async ({ rootDir }) => {
  process.env.TEST_STYLES = await compileStyles(rootDir);
  const child = spawn(process.execPath, ["--import", "tsx", `${__dirname}/serve.ts`], {
    cwd: rootDir,
    stdio: ["ignore", "inherit", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const [urls] = await Promise.race([once(child, "message"), exited]);
  if (!urls?.server) throw new Error("The test server did not start.");
  process.env.TEST_SERVER_URL = urls.server;
  process.env.TEST_QUERY_URL = urls.query;
  globalThis.stopTestServer = () => {
    child.disconnect();
    return exited;
  };
};
