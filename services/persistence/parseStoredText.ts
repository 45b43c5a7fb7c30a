import * as v from 'valibot';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../../domain/Settings';
import { snapshotSchema, type Snapshot } from '../../domain/Snapshot';

/** The start of a serialised snapshot. It cannot occur inside a JSON string, where quotes are escaped. */
const SNAPSHOT_START_PATTERN = /(?=\{"id":)/;

/** Returns undefined if text is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Parses each entry of a malformed array on its own, so that a truncated text loses only its last entry. */
function parseEntriesSeparately(text: string): unknown[] {
  return text
    .split(SNAPSHOT_START_PATTERN)
    .map(part => parseJson(part.slice(0, part.lastIndexOf('}') + 1)));
}

/** An invalid field takes its default. isCorrupt is true only if text is not a JSON object. */
export function parseSettings(text: string): {
  settings: Settings;
  isCorrupt: boolean;
} {
  const value = parseJson(text);
  const result = v.safeParse(settingsSchema, value);
  return result.success && !Array.isArray(value)
    ? { settings: result.output, isCorrupt: false }
    : { settings: DEFAULT_SETTINGS, isCorrupt: true };
}

/** Returns the valid entries. isCorrupt is true if anything was left out, such as a repeated id. */
export function parseSnapshots(text: string): {
  snapshots: Snapshot[];
  isCorrupt: boolean;
} {
  const value = parseJson(text);
  const isArray = Array.isArray(value);
  const entries: unknown[] = isArray ? value : parseEntriesSeparately(text);
  const snapshotsById = new Map<string, Snapshot>();
  for (const entry of entries) {
    const result = v.safeParse(snapshotSchema, entry);
    if (result.success && !snapshotsById.has(result.output.id)) {
      snapshotsById.set(result.output.id, result.output);
    }
  }
  return {
    snapshots: [...snapshotsById.values()],
    isCorrupt: !isArray || snapshotsById.size < entries.length,
  };
}
