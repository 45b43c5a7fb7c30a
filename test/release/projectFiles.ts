import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

export function readPropertyList(relativePath: string) {
  return parse(readProjectFile(relativePath));
}

/** Returns the first capture group of each match. */
export function findMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
