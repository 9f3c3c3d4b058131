// Runs before the other scripts, so it uses nothing that an old Node lacks.
import { readFileSync } from 'node:fs';

const requiredMajor = parseInt(readFileSync(new URL('../../.nvmrc', import.meta.url), 'utf8'), 10);

if (parseInt(process.versions.node, 10) < requiredMajor) {
  console.error(
    `Node ${process.versions.node} is too old: install Node ${requiredMajor} or newer (with nvm: nvm install)`,
  );
  process.exit(1);
}
