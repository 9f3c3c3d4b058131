import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { REPOSITORY_ROOT } from './settings.js';
import { SetupError } from './SetupError.js';

const BUILD_ARGUMENTS = [
  'build',
  '--manifest-path=server/Cargo.toml',
  '--example=dev-server',
  '--message-format=json-render-diagnostics',
];

/**
 * Builds the server's dev entry point and returns the executable's path.
 * `DEV_SERVER_BINARY` names a prebuilt executable and skips the build.
 */
export async function buildServer({ profile = 'dev', isQuiet = false } = {}) {
  if (process.env.DEV_SERVER_BINARY) return path.resolve(process.env.DEV_SERVER_BINARY);

  const cargoArguments = [...BUILD_ARGUMENTS, `--profile=${profile}`];
  if (isQuiet) cargoArguments.push('--quiet');
  else console.error('Building the server. The first build takes a few minutes.');

  const cargo = spawn('cargo', cargoArguments, {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const output = text(cargo.stdout);
  const [exitCode] = await once(cargo, 'close').catch((error) => {
    throw new SetupError(`Cannot run cargo (${error.code}): install Rust from https://rustup.rs`);
  });
  if (exitCode !== 0) throw new SetupError(`cargo build failed with exit code ${exitCode}`);

  const messages = (await output).trim().split('\n').map(JSON.parse);
  return messages.findLast((message) => message.executable).executable;
}
