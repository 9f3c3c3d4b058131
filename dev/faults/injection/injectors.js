import { setTimeout as delay } from 'node:timers/promises';

import { randomInt, retry, sample, sampleSize } from 'es-toolkit';

import { executeSql } from '../../instance/database.js';
import { PAYMENT_OUTCOMES } from '../../sandbox/payments/payments.js';
import { drawBoolean } from '../random.js';

const CLOCK_JUMP_MINUTES = [1, 1, 5, 5, 10, 31, 121, 600];
const HEALTHY_GATEWAY = { isGatewayDown: false, gatewayDelayMs: 0, areWebhooksRepeated: false };
const GATEWAY_FAULTS = Object.entries({
  'gateway down': { isGatewayDown: true },
  'gateway stalled': { gatewayDelayMs: 3500 },
  // The gateway executes the call after the server's 8-second timeout, and so after later calls.
  'gateway timed out': { gatewayDelayMs: 9000 },
  'gateway repeated': { areWebhooksRepeated: true },
});
const GATEWAY_FAULT_DURATION_MS = 150;

/** Moves the dev clock without its route, so that only the servers' own workers run the jobs. */
export async function advanceClock(api, minutes) {
  await executeSql(api.databaseUrl, `INSERT INTO dev.clock_adjustments VALUES (${minutes * 60})`);
}

async function repeatAction(signal, maxIntervalMs, action) {
  for (let index = 0; !signal.aborted; index += 1) {
    await delay(randomInt(maxIntervalMs));
    await action(index);
  }
}

async function killServer({ journal }, server) {
  await server.stop('SIGKILL');
  journal.countFault('server killed');
  // A database fault during startup ends the process, and a supervisor would start it again.
  await retry(server.start, { retries: 20, delay: 200 });
}

/** Spreads `killCount` kills evenly over `operationCount` operations. Some hit both servers. */
async function killServersIfDue(context) {
  const { api, journal, options } = context;
  const progress = Math.min(1, journal.getOperationCount() / options.operationCount);
  if (journal.getKillCount() >= Math.round(progress * options.killCount)) return;
  const servers = sampleSize(api.servers, drawBoolean(0.1) ? 2 : 1);
  await Promise.all(servers.map((server) => killServer(context, server)));
}

async function disruptGateway({ api, journal }, index) {
  const [name, switches] = GATEWAY_FAULTS[index % GATEWAY_FAULTS.length];
  await api.control.setSwitches({
    ...switches,
    paymentOutcome: sample(Object.keys(PAYMENT_OUTCOMES)),
    // After the shortest delay, the result webhook can overtake the reply that says `pending`.
    pendingPaymentSeconds: sample([0.001, 0.5, 2]),
  });
  journal.countFault(name);
  await delay(GATEWAY_FAULT_DURATION_MS);
  await api.control.setSwitches(HEALTHY_GATEWAY);
}

/** Injects the process, database, gateway and clock faults until `signal` aborts. */
export async function injectFaults(context, signal) {
  const { api, journal, proxy } = context;
  proxy.setInjecting(true);
  await Promise.all([
    repeatAction(signal, 200, () => killServersIfDue(context)),
    repeatAction(signal, 2000, (index) => disruptGateway(context, index)),
    repeatAction(signal, 4000, async (index) => {
      await advanceClock(api, sample(CLOCK_JUMP_MINUTES));
      journal.countFault('clock jumped');
      if (index % 5 !== 0) return;
      proxy.cutConnections();
      journal.countFault('all connections cut');
    }),
  ]);
  proxy.setInjecting(false);
}
