import { FRAME_INTERVAL_MS } from '../../analysis/AnalysisFrame';
import type { AnalysisFrame } from '../../analysis/AnalysisFrame';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import {
  PITCH_HISTORY_LENGTH,
  ReadingStore,
} from '../../services/ReadingStore';
import { buildFrame } from '../fixtures/snapshots';

const A4_MIDI = 69;
const F_PITCH_CLASS = 5;

let store: ReadingStore;

beforeEach(() => {
  store = new ReadingStore();
});

function addFrames(
  notation: string,
  durationMs: number,
  overrides: Partial<AnalysisFrame> = {},
) {
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
    store.addFrame(buildFrame(notation, overrides));
  }
}

function getLastChordCents() {
  return store
    .getState()
    .lastStableReading?.notes.map(note => Math.round(note.centsFromEqual!));
}

test('applies a new reference pitch without a new frame', () => {
  addFrames('A4', 50);

  store.setSettings({ ...DEFAULT_SETTINGS, referenceHz: 440 });

  expect(store.getState().reading.notes[0].centsFromEqual).toBeCloseTo(7.85, 1);
});

test('applies a root lock without a new frame', () => {
  addFrames('A4', 50);

  store.setLockedRoot(F_PITCH_CLASS);

  expect(store.getState().reading.notes[0].role).toBe('3');
});

test.each([
  { showSpectrum: true, rowCount: 10 },
  { showSpectrum: false, rowCount: 0 },
])(
  'computes $rowCount spectrum rows if showSpectrum is $showSpectrum',
  ({ showSpectrum, rowCount }) => {
    store.setSettings({ ...DEFAULT_SETTINGS, showSpectrum });

    addFrames('A4', 500);

    expect(store.getState().spectrogram.rowCount).toBe(rowCount);
  },
);

describe('pitch history', () => {
  test('includes the frames from before the selection', () => {
    addFrames('A4+10', 100);

    store.setSelectedMidi(A4_MIDI);

    expect(store.getState().pitchHistory).toEqual([
      expect.closeTo(10),
      expect.closeTo(10),
    ]);
  });

  test('has a null for each frame without the note', () => {
    store.setSelectedMidi(A4_MIDI);

    addFrames('', 50);
    addFrames('A4+5', 50);

    expect(store.getState().pitchHistory).toEqual([null, expect.closeTo(5)]);
  });

  test('is limited to 10 s', () => {
    store.setSelectedMidi(A4_MIDI);

    addFrames('A4', 12_000);

    expect(store.getState().pitchHistory).toHaveLength(PITCH_HISTORY_LENGTH);
  });
});

describe('last stable reading', () => {
  test('is null while notes are sounding', () => {
    addFrames('F4 A4 C5', 2000);

    expect(store.getState().lastStableReading).toBeNull();
  });

  test('excludes the 500 ms before the offset', () => {
    addFrames('F4+1 A4-14 C5+2', 2000);
    addFrames('F4-20 A4-30 C5-20', 500);
    addFrames('', 50);

    expect(getLastChordCents()).toEqual([1, -14, 2]);
  });

  test('excludes unstable frames', () => {
    addFrames('A4+5', 1000);
    addFrames('A4+30', 2000, { isUnstable: true });
    addFrames('', 50);

    expect(getLastChordCents()).toEqual([5]);
  });

  test('excludes a reverberation tail', () => {
    addFrames('A4+5', 2000, { levelDb: -20 });
    for (let levelDb = -21; levelDb > -60; levelDb--) {
      addFrames('A4-12', 50, { levelDb });
    }
    addFrames('', 50);

    expect(getLastChordCents()).toEqual([5]);
  });

  test('is the whole chord if one player stops a second late', () => {
    addFrames('F4 A4 C5', 2000);
    addFrames('C5', 1000);
    addFrames('', 50);

    expect(store.getState().lastStableReading?.chordName).toBe('F Major');
  });

  test('is a single note that is held long after the chord', () => {
    addFrames('F4 A4 C5', 2000);
    addFrames('C5', 3000);
    addFrames('', 50);

    expect(store.getState().lastStableReading?.chordName).toBe('C');
  });

  test('is not replaced by a brief note', () => {
    addFrames('F4 A4 C5', 2000);
    addFrames('', 3000);
    addFrames('D4', 400);
    addFrames('', 50);

    expect(store.getState().lastStableReading?.chordName).toBe('F Major');
  });

  test('is kept by clearFrames', () => {
    addFrames('F4 A4 C5', 2000);

    store.clearFrames();

    expect(store.getState().lastStableReading?.chordName).toBe('F Major');
  });

  test('follows a new reference pitch', () => {
    addFrames('A4', 2000);
    addFrames('', 50);

    store.setSettings({ ...DEFAULT_SETTINGS, referenceHz: 440 });

    expect(getLastChordCents()).toEqual([8]);
  });
});
