import type { PreviewPage } from '../../dev/browser/PreviewPage';
import { SNAPSHOT_DATA_FACTORIES } from '../../dev/samples/sampleSnapshots';
import type { ScreenState } from './ScreenState';

/** Long enough to fill the spectrum panel. */
const SPECTRUM_DURATION_MS = 6000;

async function saveChord(preview: PreviewPage): Promise<void> {
  await preview.playInput('brass');
  await preview.pressButton('Snapshot');
}

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'launch-render-error',
    options: { faults: ['render'] },
    prepare: preview => preview.playInput('brass'),
    expectedText: 'Something went wrong',
  },
  {
    name: 'permission-first-launch',
    options: { isFirstLaunch: true },
    expectedText: 'Tune the whole chord',
  },
  {
    name: 'permission-blocked',
    options: { isFirstLaunch: true, faults: ['permissionDenial'] },
    prepare: preview => preview.pressButton('Allow microphone'),
    expectedText: 'Microphone access is off',
  },
];

export const TUNER_STATES: ScreenState[] = [
  {
    name: 'tuner-detector-loading',
    options: { faults: ['detectorStall'] },
    expectedText: 'Getting ready',
  },
  { name: 'tuner-empty', expectedText: 'Play and hold a note' },
  {
    name: 'tuner-one-note',
    prepare: preview => preview.playInput('oboe'),
    expectedText: /^A$/,
  },
  {
    name: 'tuner-three-notes',
    prepare: preview => preview.playInput('brass'),
    expectedText: 'B♭ Major',
  },
  {
    name: 'tuner-four-notes',
    prepare: preview => preview.playInput('woodwinds'),
    expectedText: 'F7',
  },
  {
    name: 'tuner-six-notes',
    prepare: preview => preview.playInput('band'),
    expectedText: 'Cm7',
  },
  {
    name: 'tuner-three-notes-spectrum',
    options: { settings: { showSpectrum: true } },
    prepare: preview => preview.playInput('brass', SPECTRUM_DURATION_MS),
    expectedText: 'B♭ Major',
  },
  {
    name: 'tuner-six-notes-spectrum',
    options: { settings: { showSpectrum: true } },
    prepare: preview => preview.playInput('band', SPECTRUM_DURATION_MS),
    expectedText: 'Cm7',
  },
  {
    name: 'tuner-from-equal',
    options: { settings: { displayMode: 'fromEqual' } },
    prepare: preview => preview.playInput('brass-pure'),
    expectedText: 'from equal',
  },
  {
    name: 'tuner-incomplete-chord',
    prepare: preview => preview.playInput('harmonic:D4 A4-22'),
    expectedText: 'no 3rd',
  },
  {
    name: 'tuner-unmatched-set',
    prepare: preview => preview.playInput('harmonic:C4 D4 E4 G4'),
    expectedText: /^—$/,
  },
  {
    name: 'tuner-note-without-peak',
    async prepare(preview) {
      await preview.playInput('sine:Bb3 D4 F4');
      // A note outlasts its peak until it has been absent for 400 ms.
      await preview.playInput('sine:Bb3 F4', 350);
    },
    expectedText: /^—$/,
  },
  {
    name: 'tuner-drift',
    prepare: preview => preview.playInput('strings-sharp'),
    expectedText: 'Whole group sharp',
  },
  {
    name: 'tuner-unstable',
    prepare: preview => preview.playInput('wavering', 3200),
    expectedText: 'Hold notes steady',
  },
  {
    name: 'tuner-clipping',
    prepare: preview => preview.playInput('clipping'),
    expectedText: 'Too loud',
  },
  {
    name: 'tuner-paused',
    async prepare(preview) {
      await preview.playInput('brass');
      await preview.pressButton('Pause');
    },
    expectedText: 'Resume',
  },
  {
    name: 'tuner-paused-by-background',
    async prepare(preview) {
      await preview.playInput('silence', 100);
      await preview.triggerEvent('background');
    },
    expectedText: 'Listening is paused',
  },
  {
    name: 'tuner-interrupted',
    async prepare(preview) {
      await preview.playInput('brass');
      await preview.triggerEvent('interruption');
    },
    expectedText: 'Another app took the microphone',
  },
  {
    name: 'tuner-microphone-failed',
    options: { faults: ['microphoneStart'] },
    expectedText: 'Try again',
  },
  {
    name: 'tuner-blocked',
    prepare: preview => preview.triggerEvent('revocation'),
    expectedText: 'Microphone access is off',
  },
  {
    name: 'tuner-detector-unavailable',
    options: { faults: ['detectorLoad'] },
    expectedText: 'Detector unavailable',
  },
  {
    name: 'tuner-detector-unavailable-spectrum',
    options: { faults: ['detectorLoad'], settings: { showSpectrum: true } },
    prepare: preview => preview.playInput('brass', SPECTRUM_DURATION_MS),
    expectedText: 'Detector unavailable',
  },
  {
    name: 'tuner-saved',
    prepare: saveChord,
    expectedText: 'Snapshot saved',
    isTransient: true,
  },
  {
    name: 'tuner-snapshot-limit',
    options: { storedItems: { snapshots: SNAPSHOT_DATA_FACTORIES.full() } },
    prepare: saveChord,
    expectedText: 'Snapshots are full',
  },
  {
    name: 'tuner-write-failed',
    options: { faults: ['storageWrite'] },
    prepare: saveChord,
    expectedText: 'Couldn’t save',
    isTransient: true,
  },
];
