import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { REPOSITORY_ROOT } from './settings.js';
import { SetupError } from './SetupError.js';

const BUILD_ARGUMENTS = [
  'build',
  '--manifest-path=server/Cargo.toml',
  '--message-format=json-render-diagnostics',
];

/**
 * Builds the server's dev entry point and returns the executable's path.
 * `DEV_SERVER_BINARY` names a prebuilt executable and skips the build.
 */
export async function buildServer({ profile = 'dev', isQuiet = false } = {}) {
  if (process.env.DEV_SERVER_BINARY) return path.resolve(process.env.DEV_SERVER_BINARY);
  if (!isQuiet) console.error('Building the server. The first build takes a few minutes.');
  return buildExample('dev-server', { profile, isQuiet });
}

/** Builds an `[[example]]` of the server's package and returns the executable's path. */
export async function buildExample(name, { profile, isQuiet }) {
  const cargoArguments = [...BUILD_ARGUMENTS, `--example=${name}`, `--profile=${profile}`];
  if (isQuiet) cargoArguments.push('--quiet');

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
