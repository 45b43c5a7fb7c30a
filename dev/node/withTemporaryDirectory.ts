import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs a synchronous action on a new directory, then deletes the directory. */
export function withTemporaryDirectory<Result>(
  action: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'purethird-'));
  try {
    return action(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
