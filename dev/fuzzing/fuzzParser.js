import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../instance/settings.js';
import { SetupError } from '../instance/SetupError.js';
import { runScript } from '../scripts/runScript.js';
import { runTool } from './runTool.js';

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const VECTOR_FILES = new Map([
  ['boleto', 'boletos.json'],
  ['br_code', 'br_codes.json'],
  ['pix_key', 'pix_keys.json'],
]);
// Sanitizers need nightly Rust, and the server forbids unsafe code.
const CARGO_ARGUMENTS = ['fuzz', 'run', '--sanitizer=none'];
const DEFAULT_LIBFUZZER_OPTIONS = ['-max_total_time=600', '-max_len=1024', '-print_final_stats=1'];

async function seedCorpus(target) {
  const vectorPath = path.join(
    SERVER_DIRECTORY,
    'tests/fixtures/vectors',
    VECTOR_FILES.get(target),
  );
  const corpusDirectory = path.join(SERVER_DIRECTORY, 'fuzz/corpus', target);
  const { cases } = JSON.parse(await readFile(vectorPath, 'utf8'));
  // The br_code target also uses an input as a single field, so keys and locations are seeds too.
  const seeds = cases.flatMap(({ input, expected }) => [input, expected.key, expected.location]);

  await mkdir(corpusDirectory, { recursive: true });
  for (const [index, seed] of seeds.filter(Boolean).entries()) {
    await writeFile(path.join(corpusDirectory, `vector-${index}`), seed);
  }
}

await runScript(async () => {
  const [target, ...libFuzzerOptions] = process.argv.slice(2);
  if (!VECTOR_FILES.has(target)) {
    const targets = [...VECTOR_FILES.keys()].join('|');
    throw new SetupError(`Usage: npm run test:fuzz -- <${targets}> [libFuzzer options]`);
  }
  await seedCorpus(target);
  const hasPassed = await runTool(
    'cargo',
    [...CARGO_ARGUMENTS, target, '--', ...DEFAULT_LIBFUZZER_OPTIONS, ...libFuzzerOptions],
    { cwd: SERVER_DIRECTORY },
  );
  if (!hasPassed) process.exitCode = 1;
});
