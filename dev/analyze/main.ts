import { once } from 'node:events';
import { analyzeAudio } from '../node/analyzeAudio';
import {
  reportError,
  resolveUserPath,
  runCommand,
  withFileContext,
} from '../node/commandLine';
import { NodeNoteDetector } from '../node/NodeNoteDetector';
import { readWavChunks } from '../node/readWavChunks';
import { FileProgress } from './FileProgress';
import { formatJsonLines, formatTableLines } from './formatOutput';
import { parseArguments, USAGE } from './parseArguments';

const COMMAND_NAME = 'analyze';

runCommand(COMMAND_NAME, async () => {
  const { filePaths, isJson, isHelp, options } = parseArguments(
    process.argv.slice(2),
  );
  if (isHelp) {
    console.log(USAGE);
    return;
  }
  const noteDetector = new NodeNoteDetector();
  await noteDetector.loadModel();

  async function analyzeFile(filePath: string): Promise<void> {
    const progress = new FileProgress(filePath);
    const chunks = readWavChunks(resolveUserPath(filePath));
    const readings = analyzeAudio(
      progress.trackChunks(chunks),
      noteDetector,
      options,
    );
    const lines = isJson
      ? formatJsonLines(filePath, readings)
      : formatTableLines(filePath, options.referenceHz, readings);
    for await (const line of lines) {
      progress.clearLine();
      if (!process.stdout.write(`${line}\n`)) {
        await once(process.stdout, 'drain');
      }
    }
  }

  for (const filePath of filePaths) {
    await withFileContext(filePath, () => analyzeFile(filePath)).catch(error =>
      reportError(COMMAND_NAME, error),
    );
  }
});
