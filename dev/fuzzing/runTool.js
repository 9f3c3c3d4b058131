import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { SetupError } from '../instance/SetupError.js';

/** Runs `command` on this process's terminal and returns whether its exit code is 0. */
export async function runTool(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { stdio: 'inherit', ...options });
  const [exitCode] = await once(child, 'close').catch((error) => {
    throw new SetupError(`Cannot run ${command} (${error.code}): see docs/fuzzing.md`);
  });
  return exitCode === 0;
}
