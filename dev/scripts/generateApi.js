// Writes the OpenAPI files and the clients' API types. With --check, fails when one is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { buildServer } from '../instance/serverBinary.js';
import { REPOSITORY_ROOT } from '../instance/settings.js';
import { SetupError } from '../instance/SetupError.js';
import { runScript } from './runScript.js';

async function generateFiles() {
  const binaryPath = await buildServer();
  const printOpenApi = (name) =>
    execFileSync(binaryPath, ['print-openapi', name], { encoding: 'utf8', maxBuffer: Infinity });
  const serverDocument = printOpenApi('server');
  const apiTypes = COMMENT_HEADER + astToString(await openapiTypeScript(serverDocument));
  return {
    'server/openapi.json': serverDocument,
    'server/gateway-openapi.json': printOpenApi('gateway'),
    'driver-app/src/api/schema.d.ts': apiTypes,
    'ops-console/src/api/schema.d.ts': apiTypes,
  };
}

await runScript(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(REPOSITORY_ROOT, relativePath);
    if (!options.check) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      throw new SetupError(`${relativePath} is stale: run "npm run generate:api"`);
    }
  }
});
