import type { Socket } from "socket.io-client";

/** Joins the branch's feed and collects everything that arrives, dropping nothing. */
export async function watchFeed(socket: Socket, request: object = {}) {
  const entries: any[] = [];
  const rows = new Map<string, any>();
  const keep = (riders: any[] = []) => riders.forEach((row) => rows.set(row.riderId, row));
  socket.on("rider:update", (update) => {
    entries.push(...update.entries);
    keep(update.riders);
  });
  const ack = await new Promise<any>((resolve) =>
    socket.emit("branch:join", request, (answer: any) => {
      keep(answer.riders);
      resolve(answer);
    }),
  );
  return { ack, entries, rows, socket };
}
