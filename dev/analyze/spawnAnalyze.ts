import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../node/projectDirectory';

/** Runs `npm run analyze` as a user in workingDirectory would, for the tests and the benchmark. */
export function spawnAnalyze(
  workingDirectory: string,
  args: string[],
): SpawnSyncReturns<string> {
  return spawnSync(
    'npm',
    [
      '--prefix',
      PROJECT_DIRECTORY,
      'run',
      '--silent',
      'analyze',
      '--',
      ...args,
    ],
    { cwd: workingDirectory, encoding: 'utf8' },
  );
}
