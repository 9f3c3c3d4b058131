import { spawn } from 'node:child_process';
import { once } from 'node:events';

import pWaitFor from 'p-wait-for';

import { SetupError } from './SetupError.js';

const STDERR_DESCRIPTOR = 2;
const STARTUP_TIMEOUT_MS = 60_000;

export async function isResponding(url) {
  try {
    return (await fetch(url, { method: 'HEAD' })).ok;
  } catch {
    return false;
  }
}

/**
 * Returns a handle on one `serve` process, which can be started again after it stops. Its log goes
 * to stderr by default, which leaves stdout to the calling script.
 */
export function createServerProcess(binaryPath, environment, logDescriptor = STDERR_DESCRIPTOR) {
  const url = `http://${environment.API_HOST}:${environment.API_PORT}`;
  let child;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const killChild = () => child.kill('SIGKILL');

  function isHealthy() {
    if (!isRunning()) throw new SetupError(`The server for ${url} exited during startup`);
    return isResponding(`${url}/health`);
  }

  return {
    url,
    getPid: () => child.pid,
    waitForExit: () => once(child, 'exit'),

    async start() {
      child = spawn(binaryPath, ['serve'], {
        env: environment,
        stdio: ['ignore', logDescriptor, logDescriptor],
      });
      process.once('exit', killChild);
      child.once('exit', () => process.off('exit', killChild));
      await pWaitFor(isHealthy, { timeout: STARTUP_TIMEOUT_MS });
    },

    async stop(signal = 'SIGTERM') {
      if (!isRunning()) return;
      child.kill(signal);
      await once(child, 'exit');
    },
  };
}
