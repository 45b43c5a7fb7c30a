import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/node/projectDirectory';
import { withTemporaryDirectory } from '../../dev/node/withTemporaryDirectory';
import type { HermesTasks } from './entry';
import type { Recording } from './Recording';

const MAX_OUTPUT_BYTE_COUNT = 2 ** 28;

const HERMES_PATHS: Partial<Record<string, string>> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

function getHermesPath(): string {
  const platform = `${process.platform} ${process.arch}`;
  const relativePath = HERMES_PATHS[platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-engine-cli has no VM for ${platform}.`);
  }
  return path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-engine-cli',
    relativePath,
  );
}

/** Builds entry.ts as a release is built: by Metro, with the app's Babel preset and inline requires. */
function bundleEntry(): string {
  return withTemporaryDirectory(outputDirectory => {
    const bundlePath = path.join(outputDirectory, 'bundle.js');
    execFileSync(
      process.execPath,
      [
        path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
        'bundle',
        '--platform=android',
        '--dev=false',
        '--minify=false',
        // Unlike the phones' Hermes, this VM needs classes transpiled.
        '--unstable-transform-profile=default',
        '--max-workers=1',
        `--entry-file=${path.join(__dirname, 'entry.ts')}`,
        `--bundle-output=${bundlePath}`,
        `--assets-dest=${outputDirectory}`,
      ],
      { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
    );
    return readFileSync(bundlePath, 'utf8');
  });
}

/** Runs the tasks of entry.ts on the VM of hermes-engine-cli. */
export class HermesVm {
  private readonly hermesPath = getHermesPath();
  private readonly bundle = bundleEntry();

  getVersion(): string {
    return this.runScript(
      "print(HermesInternal.getRuntimeProperties()['OSS Release Version'])",
    ).trim();
  }

  runTask<TaskName extends keyof HermesTasks>(
    taskName: TaskName,
    recording: Recording,
  ): Awaited<ReturnType<HermesTasks[TaskName]>> {
    const input = JSON.stringify({ taskName, recording });
    const { result, errorStack } = JSON.parse(
      this.runScript(`var hermesInput = ${input};\n${this.bundle}`),
    );
    if (errorStack !== undefined) {
      throw new Error(`${taskName} failed on Hermes: ${errorStack}`);
    }
    return result;
  }

  private runScript(source: string): string {
    return execFileSync(this.hermesPath, ['-O', '-w', '-'], {
      input: source,
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    });
  }
}
