import { setTimeout as delay } from 'node:timers/promises';

import { HttpError } from '../../clients/httpClient.js';
import { getStations, pollOpenOrders } from './stations.js';

// The server takes a station offline 2 minutes after its last poll.
const HEARTBEAT_INTERVAL_MS = 45_000;
const RETRY_INTERVAL_MS = 250;

async function pollConnectedStations(sandbox) {
  for (const station of getStations(sandbox).list()) {
    if (!station.isConnected) continue;
    try {
      await pollOpenOrders(sandbox, station);
    } catch (error) {
      // A replaced API key takes that station alone offline, and the page says why.
      if (!(error instanceof HttpError)) throw error;
    }
  }
}

/** Keeps the connected stations online until shutdown. It retries while the server is down. */
export async function runHeartbeat(sandbox) {
  while (!sandbox.shutdownSignal.aborted) {
    const intervalMs = await pollConnectedStations(sandbox).then(
      () => HEARTBEAT_INTERVAL_MS,
      () => RETRY_INTERVAL_MS,
    );
    await delay(intervalMs, undefined, { ref: false });
  }
}
