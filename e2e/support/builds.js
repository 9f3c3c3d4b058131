import { execFile } from 'node:child_process';
import { globSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

export const PREVIEW_BUILD = {
  workspace: 'dev/preview',
  sourcePatterns: ['driver-app/{App.js,assets/**,src/**}', 'dev/{fakes/**,preview/*.*}'],
};

export const CONSOLE_BUILD = {
  workspace: 'ops-console',
  sourcePatterns: ['ops-console/{*.*,public/**,src/**}'],
};

export function getOutputDirectory({ workspace }) {
  return path.join(REPOSITORY_ROOT, workspace, 'dist');
}

function getModifiedTime(filePath) {
  return statSync(path.resolve(REPOSITORY_ROOT, filePath), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

/** Runs the workspace's `build` script unless its output is newer than all of its sources. */
export async function buildIfStale(build) {
  const entryPath = path.join(getOutputDirectory(build), 'index.html');
  const buildTime = getModifiedTime(entryPath);
  const sourcePaths = globSync([...build.sourcePatterns, 'package-lock.json'], {
    cwd: REPOSITORY_ROOT,
    exclude: ['**/__tests__/**', '**/*.d.ts'],
  });
  if (sourcePaths.every((sourcePath) => getModifiedTime(sourcePath) < buildTime)) return;

  const startTime = new Date();
  await promisify(execFile)('npm', ['run', 'build', '--workspace', build.workspace], {
    cwd: REPOSITORY_ROOT,
  });
  // A source that was edited during the build must count as newer than the output.
  utimesSync(entryPath, startTime, startTime);
}
