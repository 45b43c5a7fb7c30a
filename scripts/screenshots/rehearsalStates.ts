import type { PreviewPage } from '../../dev/browser/PreviewPage';
import type { ScreenState } from './ScreenState';

async function selectNote(
  preview: PreviewPage,
  inputId: string,
  barLabel: RegExp,
): Promise<void> {
  await preview.playInput(inputId);
  await preview.getItem('tuner-bar', barLabel).click();
}

async function playAndStop(
  preview: PreviewPage,
  inputId: string,
): Promise<void> {
  await preview.playInput(inputId);
  await preview.playInput('silence', 1500);
}

export const REHEARSAL_STATES: ScreenState[] = [
  {
    name: 'rehearsal-my-note',
    options: { settings: { transposition: 'Bb' } },
    prepare: preview => selectNote(preview, 'harmonic:Bb3+7 D4+6.3 F4+9', /D4/),
    expectedText: 'above the group',
  },
  {
    name: 'rehearsal-my-note-six-notes',
    prepare: preview => selectNote(preview, 'band', /^E flat 4/),
    expectedText: 'below the group',
  },
  {
    name: 'rehearsal-my-note-absent',
    async prepare(preview) {
      await selectNote(preview, 'brass', /^D4/);
      await preview.playInput('brass');
      await preview.playInput('silence', 1500);
    },
    expectedText: 'Not sounding',
  },
  {
    name: 'rehearsal-pitch-history',
    async prepare(preview) {
      await selectNote(preview, 'harmonic:Bb3+7 D4+6.3 F4+9', /^D4/);
      await preview.playInput('settling', 9000);
    },
    expectedText: 'Last 10 seconds',
  },
  {
    name: 'rehearsal-root-lock',
    async prepare(preview) {
      await selectNote(preview, 'harmonic:F3', /^F3/);
      await preview.pressButton('Use as root');
      await preview.pressButton('Stop following my note');
      await preview.playInput('harmonic:A3-12');
    },
    expectedText: 'Root F',
  },
  {
    name: 'rehearsal-last-chord',
    prepare: preview => playAndStop(preview, 'brass'),
    expectedText: 'Last chord',
  },
  {
    name: 'rehearsal-last-chord-spectrum',
    options: { settings: { showSpectrum: true } },
    prepare: preview => playAndStop(preview, 'band'),
    expectedText: 'Last chord',
  },
  {
    name: 'rehearsal-transposition-six-notes',
    options: { settings: { transposition: 'Eb', displayMode: 'fromEqual' } },
    prepare: preview => preview.playInput('band'),
    expectedText: 'Concert pitch',
  },
  {
    name: 'rehearsal-german-names',
    options: { settings: { noteNaming: 'german' } },
    prepare: preview => preview.playInput('harmonic:Db3+2 F3-25 Ab3+8'),
    expectedText: 'Des-Dur',
  },
  {
    name: 'rehearsal-solfege-names',
    options: { settings: { noteNaming: 'solfege', transposition: 'F' } },
    prepare: preview => preview.playInput('harmonic:Gb3+2 Bb3-25 Db4+8'),
    expectedText: 'Sol♭',
  },
  {
    name: 'rehearsal-spelling-by-chord',
    options: { settings: { accidentals: 'byChord' } },
    prepare: preview => preview.playInput('harmonic:D4 F#4-13 A4+3'),
    expectedText: 'F♯',
  },
];
