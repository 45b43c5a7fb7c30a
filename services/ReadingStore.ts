import { FRAME_INTERVAL_MS } from '../analysis/AnalysisFrame';
import type { AnalysisFrame } from '../analysis/AnalysisFrame';
import { computeSpectrumRow } from '../analysis/spectrumRow';
import type { ChordReading } from '../domain/ChordReading';
import { DEFAULT_SETTINGS } from '../domain/Settings';
import type { Settings } from '../domain/Settings';
import { createChordReading } from './createChordReading';
import type { ReadingFrame } from './createChordReading';
import { findLastStableFrame } from './findLastStableFrame';
import type { DetectorStatus } from './NoteDetector';
import { ObservableState } from './ObservableState';
import { appendSpectrogramRow, EMPTY_SPECTROGRAM } from './spectrogram';
import type { Spectrogram } from './spectrogram';

const PITCH_HISTORY_MS = 10_000;
export const PITCH_HISTORY_LENGTH = PITCH_HISTORY_MS / FRAME_INTERVAL_MS;

export type ReadingSettings = Pick<
  Settings,
  'referenceHz' | 'seventhTarget' | 'showSpectrum'
>;

export interface ReadingState {
  reading: ChordReading;
  /** The chord held before the notes stopped. Null while reading has notes. */
  lastStableReading: ChordReading | null;
  /** True until a newer stable frame replaces the one that was saved. */
  isLastStableReadingSaved: boolean;
  levelDb: number;
  isClipping: boolean;
  detectorStatus: DetectorStatus;
  selectedMidi: number | null;
  lockedRootPitchClass: number | null;
  /** The selected note's offTarget per frame, oldest first. Null where it was absent or unmeasured. */
  pitchHistory: (number | null)[];
  spectrogram: Spectrogram;
}

const EMPTY_FRAME: ReadingFrame = {
  timestampMs: 0,
  referenceHz: DEFAULT_SETTINGS.referenceHz,
  notes: [],
  activeMidis: [],
  isUnstable: false,
};

const NO_INPUT = { levelDb: -Infinity, isClipping: false };

function getOffTarget(reading: ChordReading, midi: number): number | null {
  return reading.notes.find(note => note.midi === midi)?.offTarget ?? null;
}

function appendToHistory<Item>(history: Item[], item: Item): Item[] {
  return [...history.slice(1 - PITCH_HISTORY_LENGTH), item];
}

/**
 * Everything that the Tuner shows. It keeps the frames, not only their
 * readings, so that a change of setting or root applies to past readings too.
 */
export class ReadingStore extends ObservableState<ReadingState> {
  private settings: ReadingSettings = DEFAULT_SETTINGS;
  private recentFrames: AnalysisFrame[] = [];
  private lastStableFrame: AnalysisFrame | null = null;

  constructor() {
    super({
      ...NO_INPUT,
      reading: createChordReading(EMPTY_FRAME, {
        ...DEFAULT_SETTINGS,
        lockedRootPitchClass: null,
      }),
      lastStableReading: null,
      isLastStableReadingSaved: false,
      detectorStatus: 'loading',
      selectedMidi: null,
      lockedRootPitchClass: null,
      pitchHistory: [],
      spectrogram: EMPTY_SPECTROGRAM,
    });
  }

  addFrame(frame: AnalysisFrame): void {
    const state = this.getState();
    const { selectedMidi, lockedRootPitchClass } = state;
    this.recentFrames = appendToHistory(this.recentFrames, frame);
    const previousStableFrame = this.lastStableFrame;
    this.lastStableFrame = findLastStableFrame(
      this.recentFrames,
      previousStableFrame,
    );
    const reading = this.createReading(frame, lockedRootPitchClass);
    this.setState({
      ...state,
      reading,
      lastStableReading:
        reading.notes.length > 0
          ? null
          : (state.lastStableReading ??
            this.createLastStableReading(lockedRootPitchClass)),
      isLastStableReadingSaved:
        state.isLastStableReadingSaved &&
        this.lastStableFrame === previousStableFrame,
      levelDb: frame.levelDb,
      isClipping: frame.isClipping,
      pitchHistory:
        selectedMidi === null
          ? state.pitchHistory
          : appendToHistory(
              state.pitchHistory,
              getOffTarget(reading, selectedMidi),
            ),
      spectrogram: this.settings.showSpectrum
        ? appendSpectrogramRow(
            state.spectrogram,
            computeSpectrumRow(frame.powerSpectrum),
          )
        : EMPTY_SPECTROGRAM,
    });
  }

  /** Empties the reading and both plots. The last stable reading, the selection and the root lock stay. */
  clearFrames(): void {
    this.recentFrames = [];
    this.recalculate({ ...NO_INPUT, spectrogram: EMPTY_SPECTROGRAM });
  }

  setSettings(settings: ReadingSettings): void {
    this.settings = settings;
    this.recalculate({});
  }

  setDetectorStatus(detectorStatus: DetectorStatus): void {
    this.setState({ ...this.getState(), detectorStatus });
  }

  markLastStableReadingSaved(): void {
    this.setState({ ...this.getState(), isLastStableReadingSaved: true });
  }

  setSelectedMidi(selectedMidi: number | null): void {
    this.recalculate({ selectedMidi });
  }

  setLockedRoot(lockedRootPitchClass: number | null): void {
    this.recalculate({ lockedRootPitchClass });
  }

  /** Applies changes, then derives every reading again from the kept frames. */
  private recalculate(changes: Partial<ReadingState>): void {
    const state = { ...this.getState(), ...changes };
    const { selectedMidi, lockedRootPitchClass } = state;
    const reading = this.createReading(
      this.recentFrames[this.recentFrames.length - 1] ?? EMPTY_FRAME,
      lockedRootPitchClass,
    );
    this.setState({
      ...state,
      reading,
      lastStableReading:
        reading.notes.length > 0
          ? null
          : this.createLastStableReading(lockedRootPitchClass),
      pitchHistory:
        selectedMidi === null
          ? []
          : this.recentFrames.map(frame =>
              getOffTarget(
                this.createReading(frame, lockedRootPitchClass),
                selectedMidi,
              ),
            ),
    });
  }

  private createReading(
    frame: ReadingFrame,
    lockedRootPitchClass: number | null,
  ): ChordReading {
    const { referenceHz, seventhTarget } = this.settings;
    return createChordReading(frame, {
      referenceHz,
      seventhTarget,
      lockedRootPitchClass,
    });
  }

  private createLastStableReading(
    lockedRootPitchClass: number | null,
  ): ChordReading | null {
    return (
      this.lastStableFrame &&
      this.createReading(this.lastStableFrame, lockedRootPitchClass)
    );
  }
}
