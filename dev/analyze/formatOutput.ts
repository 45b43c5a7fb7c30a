import type { ChordReading } from '../../domain/ChordReading';
import { formatCents, NO_VALUE_TEXT } from '../../formatters/formatCents';
import { formatReferencePitch } from '../../formatters/formatReferencePitch';
import { findHeldChords } from './findHeldChords';

/** Returns minutes, seconds and tenths, such as "1:05.3". */
function formatElapsedTime(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, '0');
  return `${Math.floor(tenths / 600)}:${seconds}`;
}

function formatRow(
  start: string,
  end: string,
  chordName: string,
  notes: string,
): string {
  return `${start.padStart(8)}  ${end.padStart(8)}  ${chordName.padEnd(9)}  ${notes}`;
}

export async function* formatJsonLines(
  filePath: string,
  readings: AsyncIterable<ChordReading>,
): AsyncGenerator<string> {
  for await (const reading of readings) {
    yield JSON.stringify({ filePath, ...reading });
  }
}

/** Yields nothing before the first chord or the end, so an unreadable file prints no heading. */
export async function* formatTableLines(
  filePath: string,
  referenceHz: number,
  readings: AsyncIterable<ChordReading>,
): AsyncGenerator<string> {
  const heading = `${filePath} (${formatReferencePitch(referenceHz)})`;
  let rowCount = 0;
  for await (const chord of findHeldChords(readings)) {
    if (rowCount === 0) {
      yield heading;
      yield formatRow('Start', 'End', 'Chord', 'Cents from just target');
    }
    rowCount += 1;
    yield formatRow(
      formatElapsedTime(chord.startMs),
      formatElapsedTime(chord.endMs),
      chord.chordName ?? NO_VALUE_TEXT,
      chord.notes
        .map(note => `${note.name} ${formatCents(note.offTarget)}`)
        .join(', '),
    );
  }
  if (rowCount === 0) {
    yield `${heading}: no held note or chord`;
  }
}
