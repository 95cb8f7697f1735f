import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** A TCP proxy in front of PostgreSQL, so that a test can cause an outage for its own clients. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const upstream = { host: hostname, port: Number(port || DEFAULT_POSTGRESQL_PORT) };
    const databaseSocket = connect({ ...upstream, noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Drops every connection and refuses new ones until `reconnect`. */
  function disconnect() {
    isAvailable = false;
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    url: proxyUrl.href,
    disconnect,
    reconnect: () => {
      isAvailable = true;
    },
    close: async () => {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
