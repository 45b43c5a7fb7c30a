import path from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { Presets, SingleBar } from 'cli-progress';

/** npm runs scripts in the project's root, and passes the user's directory as INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/** Returns one line. A system error loses its code and absolute path. */
function formatError(error: unknown): string {
  const { errno, message } = error as NodeJS.ErrnoException;
  const systemError =
    errno === undefined ? undefined : getSystemErrorMap().get(errno);
  return systemError?.[1] ?? message.replace(/\s*\n\s*/g, ' ');
}

/** Runs `action`, and puts filePath in front of the message of any error. */
export async function withFileContext<Result>(
  filePath: string,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw new Error(`${filePath}: ${formatError(error)}`);
  }
}

export function reportError(commandName: string, error: unknown): void {
  console.error(`${commandName}: ${formatError(error)}`);
  process.exitCode = 1;
}

/** Runs a command. A failure prints one line and sets the exit status to 1. */
export function runCommand(
  commandName: string,
  main: () => Promise<void>,
): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // EPIPE means that the reader, such as `head`, needs no more output.
    if (error.code !== 'EPIPE') {
      reportError(commandName, error);
    }
    process.exit();
  });
  main().catch(error => reportError(commandName, error));
}

/** Starts a bar on stderr. Without a terminal, it prints a line every 2 s. */
export function startProgressBar(
  label: string,
  total: number,
  initialValue = 0,
): SingleBar {
  const progressBar = new SingleBar(
    {
      format: '{bar} {percentage}% {label}',
      barsize: 24,
      noTTYOutput: true,
      clearOnComplete: true,
      // Truncates long lines, rather than changing the terminal's wrapping mode.
      linewrap: true,
    },
    Presets.legacy,
  );
  progressBar.start(total, initialValue, { label });
  return progressBar;
}
