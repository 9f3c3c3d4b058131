import { once } from 'node:events';
import net from 'node:net';

import { randomInt } from 'es-toolkit';

import { drawBoolean } from '../random.js';

const COMMIT_FAULT_PROBABILITY = 0.012;
const MESSAGE_FAULT_PROBABILITY = 0.0005;
const MAX_COMMIT_DELAY_MS = 1500;

/** Each fault takes over a connection at `message`. `client` is the socket of the Trecho server. */
const FAULTS = {
  dropped({ client, database }) {
    client.resetAndDestroy();
    database.destroy();
  },
  unacknowledged({ client, database, message }) {
    client.resetAndDestroy();
    database.end(message);
  },
  // The transaction commits after the server has reported its failure.
  delayed({ client, database, message }) {
    client.resetAndDestroy();
    setTimeout(() => database.end(message), randomInt(MAX_COMMIT_DELAY_MS));
  },
  // As after a failover, the server learns of the loss only if it writes again.
  'half-open'({ client, database, message }) {
    client.once('data', () => client.resetAndDestroy());
    database.end(message);
  },
};
const FAULT_NAMES = Object.keys(FAULTS);

/** Starts a loopback TCP proxy to the PostgreSQL of `databaseUrl`. Clients must not use TLS. */
export async function startDatabaseProxy(databaseUrl, journal) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set();
  let isInjecting = false;
  let commitFaultCount = 0;

  function selectFault(message) {
    if (message.includes('COMMIT\0') && drawBoolean(COMMIT_FAULT_PROBABILITY)) {
      return { target: 'COMMIT', name: FAULT_NAMES[commitFaultCount++ % FAULT_NAMES.length] };
    }
    if (drawBoolean(MESSAGE_FAULT_PROBABILITY)) {
      return { target: 'statement', name: drawBoolean(0.5) ? 'dropped' : 'unacknowledged' };
    }
    return undefined;
  }

  function relayConnection(client) {
    const database = net.connect({ host: hostname, port: port || 5432, noDelay: true });
    const closeClient = () => client.destroy();
    const closeDatabase = () => database.end();

    function relayMessage(message) {
      const fault = isInjecting && selectFault(message);
      if (!fault) {
        database.write(message);
        return;
      }
      client.off('data', relayMessage).off('close', closeDatabase);
      database.off('close', closeClient).unpipe(client).resume();
      journal.countFault(`${fault.target} ${fault.name}`);
      FAULTS[fault.name]({ client, database, message });
    }

    clients.add(client);
    client.on('close', () => clients.delete(client));
    client.on('data', relayMessage).on('close', closeDatabase);
    database.on('close', closeClient).pipe(client);
    // A reset is expected here, and `close` follows every error.
    for (const socket of [client, database]) socket.on('error', () => {});
  }

  const server = net.createServer({ noDelay: true }, relayConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cutConnections() {
    for (const client of clients) client.destroy();
  }

  return {
    port: server.address().port,
    cutConnections,
    setInjecting(value) {
      isInjecting = value;
    },
    stop() {
      server.close();
      cutConnections();
    },
  };
}
