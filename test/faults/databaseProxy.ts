import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** A TCP proxy in front of PostgreSQL, so that a test can cause an outage for its own clients. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let state: 'forwarding' | 'refusing' | 'unresponsive' = 'forwarding';

  const server = createServer({ noDelay: true }, (clientSocket) => {
    clientSockets.add(clientSocket);
    if (state === 'refusing') clientSocket.destroy();
    if (state !== 'forwarding') return;
    const upstream = { host: hostname, port: Number(port || DEFAULT_POSTGRESQL_PORT) };
    const databaseSocket = connect({ ...upstream, noDelay: true });
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Drops every connection and refuses new ones until `reconnect`. */
  function disconnect() {
    state = 'refusing';
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    url: proxyUrl.href,
    disconnect,
    /** Open connections never answer again, nor do those accepted before `reconnect`. */
    stopResponding: () => {
      state = 'unresponsive';
      for (const socket of clientSockets) socket.unpipe();
    },
    reconnect: () => {
      state = 'forwarding';
    },
    close: async () => {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
