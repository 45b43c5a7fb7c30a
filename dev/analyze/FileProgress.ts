import type { SingleBar } from 'cli-progress';
import { startProgressBar } from '../node/commandLine';
import type { WavChunk } from '../node/readWavChunks';

/** A shorter recording is analysed in about a second. */
const MIN_DURATION_FOR_PROGRESS_SECONDS = 30;

/** Shows on stderr how much of a long file has been analysed. */
export class FileProgress {
  private progressBar: SingleBar | null = null;

  constructor(private readonly filePath: string) {}

  /** Passes the chunks through, and advances the bar as each is consumed. */
  *trackChunks(chunks: Iterable<WavChunk>): Generator<WavChunk> {
    let consumedSeconds = 0;
    try {
      for (const chunk of chunks) {
        yield chunk;
        consumedSeconds += chunk.samples.length / chunk.sampleRateHz;
        const { progress } = chunk;
        if (
          progress !== null &&
          consumedSeconds / progress >= MIN_DURATION_FOR_PROGRESS_SECONDS
        ) {
          this.progressBar ??= startProgressBar(this.filePath, 1, progress);
          this.progressBar.update(progress);
        }
      }
    } finally {
      this.progressBar?.stop();
    }
  }

  /** Erases the bar if stdout is about to write on the same terminal. The next chunk starts a new bar. */
  clearLine(): void {
    if (process.stdout.isTTY && process.stderr.isTTY) {
      this.progressBar?.stop();
      this.progressBar = null;
    }
  }
}
