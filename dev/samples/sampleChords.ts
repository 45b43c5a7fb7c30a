/** General MIDI program numbers, counted from 0. */
const VIOLIN = 40;
const VIOLA = 41;
const CELLO = 42;
const TRUMPET = 56;
const TROMBONE = 57;
const ALTO_SAXOPHONE = 65;
const TENOR_SAXOPHONE = 66;
const OBOE = 68;
const BASSOON = 70;
const CLARINET = 71;
const FLUTE = 73;

export interface SampleChord {
  /** Also the name of its WAV file. */
  id: string;
  label: string;
  description: string;
  /** In the notation of `parseTones`, at A4 = 442 Hz. */
  tones: string;
  /** One General MIDI program for each tone. */
  programs: number[];
}

/** The first is the preview's default input. After a change, run `npm run generate:samples`. */
export const SAMPLE_CHORDS: SampleChord[] = [
  {
    id: 'brass',
    label: 'Brass trio',
    description: 'High third, low fifth',
    tones: 'Bb3+1 D4 F4-4',
    programs: [TROMBONE, TROMBONE, TRUMPET],
  },
  {
    id: 'brass-pure',
    label: 'Brass trio, tuned',
    description: 'The same chord, pure',
    tones: 'Bb3 D4-13 F4+1',
    programs: [TROMBONE, TROMBONE, TRUMPET],
  },
  {
    id: 'woodwinds',
    label: 'Wind quartet',
    description: 'Dominant seventh, four notes',
    tones: 'F3-1 A3-6 C4+3 Eb4-17',
    programs: [BASSOON, CLARINET, CLARINET, OBOE],
  },
  {
    id: 'band',
    label: 'Band',
    description: 'Minor seventh, six notes',
    tones: 'C3 G3+9 Bb3-3 Eb4+2 G4-4 C5+12',
    programs: [
      BASSOON,
      TENOR_SAXOPHONE,
      TROMBONE,
      ALTO_SAXOPHONE,
      CLARINET,
      FLUTE,
    ],
  },
  {
    id: 'strings-sharp',
    label: 'String trio',
    description: 'Everyone has drifted up',
    tones: 'D3+15 A3+17 F4+31',
    programs: [CELLO, VIOLA, VIOLIN],
  },
  {
    id: 'oboe',
    label: 'Oboe',
    description: 'The tuning note',
    tones: 'A4',
    programs: [OBOE],
  },
];
