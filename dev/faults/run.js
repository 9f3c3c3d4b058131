import { parseArgs } from 'node:util';

import { SetupError } from '../instance/SetupError.js';
import { runScript } from '../scripts/runScript.js';
import { createJournal } from './journal.js';
import { runFaultTest } from './runFaultTest.js';

const PROGRESS_INTERVAL_MS = 15_000;
const MAX_PRINTED_VIOLATIONS = 10;
const FLAGS = {
  drivers: { type: 'string', default: '200' },
  operations: { type: 'string', default: '4000' },
  kills: { type: 'string', default: '10' },
  concurrency: { type: 'string', default: '32' },
};

function readOptions() {
  function parseCount(values, name, minimum) {
    const count = Number(values[name]);
    if (Number.isInteger(count) && count >= minimum) return count;
    throw new Error(`--${name} must be an integer from ${minimum}, not ${values[name]}`);
  }

  try {
    const { values } = parseArgs({ options: FLAGS });
    return {
      driverCount: parseCount(values, 'drivers', 2),
      operationCount: parseCount(values, 'operations', 1),
      killCount: parseCount(values, 'kills', 0),
      concurrency: parseCount(values, 'concurrency', 1),
    };
  } catch (error) {
    throw new SetupError(error.message);
  }
}

function printCounts(counts) {
  console.table(Object.fromEntries(Object.entries(counts).sort()));
}

function printInvariant([name, violations]) {
  console.log(
    violations.length === 0 ? `ok      ${name}` : `FAILED  ${name} (${violations.length})`,
  );
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.log(`          ${violation}`);
  }
}

await runScript(async () => {
  const options = readOptions();
  const journal = createJournal();
  const describeProgress = () =>
    `${journal.getOperationCount()} operations, ${journal.getKillCount()} kills, ${Math.round(process.uptime())} s`;

  console.log(`Starting two servers and opening ${options.driverCount} accounts.`);
  setInterval(() => console.log(describeProgress()), PROGRESS_INTERVAL_MS).unref();
  const { invariants, isSuccess, logPath } = await runFaultTest(options, journal);

  printCounts(journal.outcomeCounts);
  printCounts(journal.faultCounts);
  console.log(describeProgress());
  Object.entries(invariants).forEach(printInvariant);
  if (!isSuccess) {
    console.log(`The servers' log is ${logPath}`);
    process.exitCode = 1;
  }
});
