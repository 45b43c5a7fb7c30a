import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const HOST_PATH = path.join(ROOT_DIRECTORY, 'build/native-test/script-host');
const HOST_TIMEOUT_MS = 60_000;

const adapterSource = buildSync({
  entryPoints: [
    path.join(ROOT_DIRECTORY, 'services/device/DeviceNoteDetector.ts'),
  ],
  bundle: true,
  globalName: 'adapter',
  write: false,
}).outputFiles[0].text;

/**
 * Runs the body of an async function on native/test/ScriptHost.cpp, with
 * DeviceNoteDetector and the given constants in scope. Returns what the body
 * returns, and throws what it throws. A crash of the host also throws.
 */
export function runOnScriptHost(body: string, constants: object = {}) {
  const script = `
    ${adapterSource}
    async function runBody({ DeviceNoteDetector, ${Object.keys(constants)} }) {
      ${body}
    }
    runBody({ ...adapter, ...${JSON.stringify(constants)} }).then(
      result => finish(JSON.stringify({ result })),
      error => finish(JSON.stringify({ errorMessage: error.message })),
    );
  `;
  const output = execFileSync(HOST_PATH, {
    input: script,
    encoding: 'utf8',
    timeout: HOST_TIMEOUT_MS,
  });
  const { result, errorMessage } = JSON.parse(output);
  if (errorMessage !== undefined) {
    throw new Error(errorMessage);
  }
  return result;
}
