import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright already turns off background networking, sync and component updates. */
const DEFAULT_ARGUMENTS = ['--disable-gpu', '--disable-quic'];

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** @param microphoneWavPath A WAV file that Chromium loops as its microphone. */
export function launchChromium(microphoneWavPath?: string): Promise<Browser> {
  const microphoneArguments =
    microphoneWavPath === undefined
      ? []
      : [
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
        ];
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: [...DEFAULT_ARGUMENTS, ...microphoneArguments],
  });
}
