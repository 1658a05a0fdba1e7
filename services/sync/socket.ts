import { io } from "socket.io-client";
import type { OpenSocket } from "./types";

/**
 * Socket.IO's own reconnection and `retries` stay off. The first gives up after a refusal or a
 * server-side disconnect and flushes buffered emits under whatever token comes next; the second is
 * stop-and-wait and lives in memory.
 */
export const openSocket: OpenSocket = (baseUrl, token, listener) => {
  const socket = io(baseUrl, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
  });
  socket.on("connect", () => listener.opened());
  socket.on("disconnect", () => listener.closed());
  socket.on("connect_error", (error: Error & { data?: { code?: string } }) =>
    listener.closed(error.data?.code),
  );
  socket.onAny((name: string, payload: unknown) => listener.received(name, payload));

  return {
    emit(name, payload, onAck) {
      if (socket.connected) socket.emit(name, payload, onAck);
    },
    close() {
      socket.off();
      socket.offAny();
      socket.disconnect();
    },
  };
};
