import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';

import { loadSettings, REPOSITORY_ROOT } from '../instance/settings.js';
import { startApi } from '../instance/startApi.js';
import { createCallers } from './callers.js';
import {
  listGatewayDifferences,
  listLedgerViolations,
  listLoggedDefects,
} from './checks/consistency.js';
import { listCoverageGaps } from './checks/coverage.js';
import { listEffectViolations } from './checks/effects.js';
import { listPendingRows, listStoppedWorkers } from './checks/recovery.js';
import { startDatabaseProxy } from './injection/databaseProxy.js';
import { injectFaults } from './injection/injectors.js';
import { createNetwork } from './injection/network.js';
import { createJournal } from './journal.js';
import { createParticipants, runWorkload } from './workload.js';

const REPLICA_COUNT = 2;
/** Bounds the operations that a run adds to close its coverage gaps. */
const MAX_EXTRA_OPERATION_COUNT = 10_000;
const SERVER_SETTINGS = {
  DATABASE_POOL_SIZE: '10',
  JOB_INTERVAL_SECONDS: '1',
  BACKGROUND_TIMEOUT_SECONDS: '12',
  // The proxy reads the protocol to find COMMIT.
  PGSSLMODE: 'disable',
  RUST_LOG: 'warn',
};

async function runUnderFaults(context) {
  const { journal, network, options } = context;
  const completion = new AbortController();

  function isFinished() {
    const extraCount = journal.getOperationCount() - options.operationCount;
    if (completion.signal.aborted || extraCount >= MAX_EXTRA_OPERATION_COUNT) return true;
    return extraCount >= 0 && listCoverageGaps(context).length === 0;
  }

  // A failure of either task stops the other, which ends before the servers do.
  const tasks = [runWorkload(context, isFinished), injectFaults(context, completion.signal)];
  await Promise.allSettled(tasks.map((task) => task.finally(() => completion.abort())));
  await Promise.all([...tasks, network.waitForBackgroundRequests()]);
}

/** Returns the violations of each invariant. The third entry waits for recovery. */
async function checkInvariants(context) {
  return {
    'every operation and fault occurred': listCoverageGaps(context),
    'verify-ledger passes while holds are open': await listLedgerViolations(context),
    'nothing stays pending': await listPendingRows(context),
    'every worker is running': await listStoppedWorkers(context),
    'verify-ledger passes after recovery': await listLedgerViolations(context),
    'accepted operations post once, and others never': await listEffectViolations(context),
    'a repeated request gets its first outcome': context.journal.replayViolations,
    "outgoing payments equal the sandbox's": await listGatewayDifferences(context),
    'no panic, deadlock or constraint violation': await listLoggedDefects(context),
  };
}

/**
 * Runs payments under faults on a new database, lets the servers recover, and returns a report.
 * The servers' log is kept at `logPath` unless every invariant holds.
 *
 * @param {{driverCount: number, operationCount: number, killCount: number, concurrency: number}} options
 */
export async function runFaultTest(options, journal = createJournal()) {
  const logPath = path.join(REPOSITORY_ROOT, `dev/data/faults-${process.pid}.log`);
  await mkdir(path.dirname(logPath), { recursive: true });
  const logFile = await open(logPath, 'a');
  const metricsPorts = await Array.fromAsync({ length: REPLICA_COUNT }, () =>
    getPort({ host: '127.0.0.1' }),
  );
  const proxy = await startDatabaseProxy(loadSettings().DATABASE_URL, journal);
  let api;
  try {
    api = await startApi({
      replicaCount: REPLICA_COUNT,
      settings: SERVER_SETTINGS,
      replicaSettings: metricsPorts.map((port) => ({ METRICS_PORT: port })),
      databaseProxyPort: proxy.port,
      logDescriptor: logFile.fd,
    });
    const network = createNetwork(
      api.servers.map((server) => server.url),
      journal,
    );
    const webhookSecret = api.settings.GATEWAY_WEBHOOK_SECRET;
    const callers = createCallers({ network, journal, webhookSecret });
    const participants = await createParticipants(api, options.driverCount);
    const context = { api, callers, journal, network, options, proxy, ...participants };

    await runUnderFaults(context);
    const invariants = await checkInvariants({ ...context, logPath, metricsPorts });
    const isSuccess = Object.values(invariants).flat().length === 0;
    if (isSuccess) await rm(logPath);
    return { invariants, isSuccess, logPath };
  } finally {
    await api?.stop();
    proxy.stop();
    await logFile.close();
  }
}
