// The test server's process. A second port lets the tests read its database.
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { startTestServer } from "../../support/server";

const server = await startTestServer();
const reader = createServer(async (request, response) => {
  const rows = await server.query(await text(request)).catch(String);
  response.end(JSON.stringify(rows));
});
await once(reader.listen(0, "127.0.0.1"), "listening");

process.send!({ server: server.url, query: `http://127.0.0.1:${(reader.address() as any).port}` });
process.once("disconnect", () => server.close().then(() => process.exit()));
