import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A TCP proxy in front of a test database, to simulate outages without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isDown = false;

  const server = createServer((client) => {
    if (isDown) return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on("error", () => socket.destroy());
    }
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: proxyUrl.href,
    startOutage() {
      isDown = true;
      destroySockets();
    },
    endOutage() {
      isDown = false;
    },
    /** Existing connections stay open but carry no data, as when the database's host crashes. */
    stallConnections() {
      sockets.forEach((socket) => socket.unpipe());
    },
    close() {
      destroySockets();
      server.close();
    },
  };
}
