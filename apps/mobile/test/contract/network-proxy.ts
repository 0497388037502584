import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** A loopback TCP proxy that takes one client offline while the server stays up for the others. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isOffline = false;

  const proxy = createServer((socket) => {
    if (isOffline) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  function setOffline(value: boolean) {
    isOffline = value;
    if (isOffline) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setOffline,
    close() {
      setOffline(true);
      proxy.close();
    },
  };
}
