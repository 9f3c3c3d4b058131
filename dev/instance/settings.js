import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Returns `dev/dev.env` overlaid with the real environment. */
export function loadSettings() {
  const defaults = parseEnv(readFileSync(path.join(REPOSITORY_ROOT, 'dev/dev.env'), 'utf8'));
  return { ...defaults, ...process.env };
}

export function getFrontendUrls({ PREVIEW_PORT, CONSOLE_PORT }) {
  return {
    previewUrl: `http://localhost:${PREVIEW_PORT}`,
    consoleUrl: `http://localhost:${CONSOLE_PORT}/console/`,
  };
}
