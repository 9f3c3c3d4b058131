import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getDataDirectory } from '../instance/database.js';
import { REPOSITORY_ROOT } from '../instance/settings.js';
import { SetupError } from '../instance/SetupError.js';
import { startApi } from '../instance/startApi.js';
import { runScript } from '../scripts/runScript.js';
import { CALLERS } from './callers.js';
import { createFixtures } from './fixtures.js';
import { runTool } from './runTool.js';

const OPENAPI_PATH = path.join(REPOSITORY_ROOT, 'server/openapi.json');

async function listOperations() {
  const { paths } = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  return Object.entries(paths).flatMap(([operationPath, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      name: `${method.toUpperCase()} ${operationPath}`,
      path: operationPath,
      scheme: Object.keys(security?.[0] ?? {})[0],
    })),
  );
}

async function runSchemathesis(api, caller, options) {
  const fixtures = await createFixtures(api);
  const header = await caller.createHeader?.(api, fixtures);
  const operations = (await listOperations()).filter(caller.includesOperation);
  const commandArguments = [
    `--config-file=${path.join(import.meta.dirname, 'schemathesis.toml')}`,
    'run',
    OPENAPI_PATH,
    `--url=${api.apiUrl}`,
    ...(header ? [`--header=${header}`] : []),
    ...operations.map(({ name }) => `--include-name=${name}`),
    ...options,
  ];
  return runTool('schemathesis', commandArguments, {
    // Hypothesis writes its cache to the working directory, and stop() deletes this one.
    cwd: getDataDirectory(api.databaseUrl),
    env: {
      ...process.env,
      GATEWAY_WEBHOOK_SECRET: api.settings.GATEWAY_WEBHOOK_SECRET,
      PYTHONDONTWRITEBYTECODE: '1',
      SCHEMA_TEST_FIXTURES: JSON.stringify(fixtures),
      SCHEMATHESIS_HOOKS: path.join(import.meta.dirname, 'hooks.py'),
    },
  });
}

/** Tests `caller` on a server and a database of its own, and returns whether it passed. */
async function testCaller(caller, options) {
  const api = await startApi();
  try {
    const hasPassed = await runSchemathesis(api, caller, options);
    console.log(await api.runServerCommand(['verify-ledger']));
    return hasPassed;
  } finally {
    await api.stop();
  }
}

await runScript(async () => {
  const { options = [], callerNames = Object.keys(CALLERS) } = Object.groupBy(
    process.argv.slice(2),
    (argument) => (argument.startsWith('-') ? 'options' : 'callerNames'),
  );
  if (!callerNames.every((name) => Object.hasOwn(CALLERS, name))) {
    const choices = Object.keys(CALLERS).join('|');
    throw new SetupError(`Usage: npm run test:schema -- [${choices}]... [--option=value]...`);
  }

  const failedNames = [];
  for (const name of callerNames) {
    console.log(`Caller: ${name}`);
    if (!(await testCaller(CALLERS[name], options))) failedNames.push(name);
  }
  if (failedNames.length > 0) {
    console.error(`Failed callers: ${failedNames.join(', ')}`);
    process.exitCode = 1;
  }
});
