/** Drops one known library message, as LogBox.ignoreLogs does on a phone. */
export function ignoreConsoleMessage(
  level: 'warn' | 'error',
  excerpt: string,
): void {
  const logMessage = console[level];
  console[level] = (...values: unknown[]) => {
    if (!String(values[0]).includes(excerpt)) {
      logMessage(...values);
    }
  };
}
