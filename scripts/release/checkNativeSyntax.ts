/** Parses the native sources and project files, without either platform's SDK. */

import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  findObjectiveCErrors,
  findXcodeProjectErrors,
} from './inProcessParsers';

process.chdir(path.resolve(__dirname, '../..'));

const TOOLS_PREFIX = path.resolve(
  process.env.SYNTAX_TOOLS_PREFIX ?? 'build/syntax-tools',
);
const SCRATCH_DIRECTORY = 'build/native-syntax';
const PATCH_PATH = 'patches/react-native-audio-record+0.2.2.patch';

interface SyntaxCheck {
  language: string;
  filePattern: RegExp;
  findErrors(filePath: string): string[] | Promise<string[]>;
}

/** Runs a program from TOOLS_PREFIX or PATH, and returns its output if it fails. */
function runParser(program: string, ...programArguments: string[]): string[] {
  const searchPath = [path.join(TOOLS_PREFIX, 'bin'), process.env.PATH];
  const result = spawnSync(program, programArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      PATH: searchPath.join(path.delimiter),
      // conda-forge's launchers for ktlint and groovy read this.
      CONDA_PREFIX: TOOLS_PREFIX,
    },
  });
  if (result.error !== undefined) {
    throw new Error(
      `${program} was not found in ${TOOLS_PREFIX}/bin or on PATH. docs/building.md lists the tools that this check needs.`,
    );
  }
  return result.status === 0 ? [] : [result.stdout + result.stderr];
}

function findCMakeErrors(filePath: string): string[] {
  // CMake parses a whole script before it runs the first command.
  const scriptPath = path.join(SCRATCH_DIRECTORY, 'parse.cmake');
  mkdirSync(SCRATCH_DIRECTORY, { recursive: true });
  writeFileSync(scriptPath, `return()\n${readFileSync(filePath, 'utf8')}`);
  return runParser('cmake', '-P', scriptPath);
}

const SYNTAX_CHECKS: SyntaxCheck[] = [
  {
    language: 'XML',
    filePattern: /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/,
    findErrors: file => runParser('xmllint', '--noout', '--nonet', file),
  },
  {
    language: 'Java',
    filePattern: /\.java$/,
    findErrors: file =>
      runParser(
        'javac',
        '-proc:none',
        '-XDshould-stop.ifError=PARSE',
        '-XDshould-stop.ifNoError=PARSE',
        file,
      ),
  },
  {
    language: 'Kotlin',
    filePattern: /\.kt$/,
    findErrors: file => runParser('ktlint', file),
  },
  {
    language: 'Gradle',
    filePattern: /\.gradle$/,
    findErrors: file =>
      runParser(
        'groovy',
        '-e',
        'new GroovyShell().parse(new File(args[0]).text)',
        file,
      ),
  },
  {
    language: 'CMake',
    filePattern: /CMakeLists\.txt$/,
    findErrors: findCMakeErrors,
  },
  {
    language: 'Ruby',
    filePattern: /(Gemfile|Podfile|\.podspec)$/,
    findErrors: file => runParser('ruby', '-c', file),
  },
  {
    language: 'Objective-C',
    filePattern: /\.m$/,
    findErrors: findObjectiveCErrors,
  },
  {
    language: 'Xcode project',
    filePattern: /\.pbxproj$/,
    findErrors: findXcodeProjectErrors,
  },
];

/** Lists the committed native files, and the recorder's files that the patch changes. */
function listNativeFiles(): string[] {
  const { stdout } = spawnSync(
    'git',
    ['ls-files', 'android', 'ios', 'native', 'Gemfile'],
    { encoding: 'utf8' },
  );
  const patchedFiles = readFileSync(PATCH_PATH, 'utf8')
    .split('\n')
    .filter(line => line.startsWith('+++ b/'))
    .map(line => line.replace('+++ b/', ''));
  return [...stdout.split('\n'), ...patchedFiles];
}

async function checkNativeSyntax(): Promise<void> {
  const nativeFiles = listNativeFiles();
  for (const { language, filePattern, findErrors } of SYNTAX_CHECKS) {
    const files = nativeFiles.filter(file => filePattern.test(file));
    if (files.length === 0) {
      throw new Error(`No ${language} file matches ${filePattern}.`);
    }
    for (const file of files) {
      for (const message of await findErrors(file)) {
        console.error(`${file}: ${message}`);
        process.exitCode = 1;
      }
    }
    console.log(`${language}: ${files.length} checked`);
  }
}

checkNativeSyntax();
