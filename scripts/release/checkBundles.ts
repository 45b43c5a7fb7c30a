/** Builds both release bundles, compiles them with Hermes and checks their contents. */

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const MODEL_PATH = 'assets/models/basic-pitch.onnx';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|scripts|test|node_modules\/(onnxruntime-\w+|react-native-web|react-dom))\//;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(program: string, programArguments: string[]): void {
  execFileSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the project-relative path of every module in the bundle. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  // The options with which Gradle and Xcode bundle a release for Hermes.
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

/** Compiles with the hermesc that React Native depends on, and returns the bytecode. */
function compileBundle(bundlePath: string): Buffer {
  const hermesc = path.join(
    PROJECT_DIRECTORY,
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return readFileSync(bytecodePath);
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sources = buildBundle(platform, bundlePath);
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }

  const bytecode = compileBundle(bundlePath);
  const modelPath = path.join(PROJECT_DIRECTORY, MODEL_PATH);
  if (!bytecode.includes(readFileSync(modelPath, 'base64'))) {
    throw new Error(`The ${platform} bytecode does not contain ${MODEL_PATH}.`);
  }

  const sizeMb = (bytecode.length / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb} MB of Hermes bytecode, with the model`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(checkBundle);
