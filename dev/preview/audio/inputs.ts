import { SAMPLE_CHORDS } from '../../samples/sampleChords';
import { parseTones } from '../../signals/parseTones';
import {
  amplifySignal,
  createSilence,
  loopSignal,
  type SignalStream,
} from '../../signals/Signal';
import {
  createChordStream,
  HARMONIC_PARTIAL_AMPLITUDES,
  type Envelope,
} from '../../signals/synthesizeChord';
import { createStreamInput, type AudioInput } from './AudioInput';
import { decodeAudio } from './decodeAudio';
import { openMicrophone } from './openMicrophone';

export const DEFAULT_INPUT_ID = SAMPLE_CHORDS[0].id;

const SAMPLE_URLS = import.meta.glob<string>('../../samples/*.wav', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Raises the peaks of a three-note chord at the default level above full scale. */
const CLIPPING_GAIN_DB = 15;

const STREAM_FACTORIES: Record<string, () => SignalStream> = {
  silence: () => loopSignal(createSilence(1000)),
  // Swings by 80 cents each second: too slow for vibrato, too fast for a held note.
  wavering: () =>
    createTriadStream(timeMs => 40 * Math.sin((Math.PI * timeMs) / 1000)),
  // The group is 7 cents sharp. The third swings between 20 cents sharp and its target.
  settling: () =>
    createTriadStream(
      timeMs => -3.7 + 10 * Math.cos((Math.PI * timeMs) / 8000),
      7,
    ),
  clipping: () => {
    const { sampleRateHz, readSamples } = createTriadStream(0);
    return {
      sampleRateHz,
      readSamples: sampleCount =>
        amplifySignal(
          { samples: readSamples(sampleCount), sampleRateHz },
          CLIPPING_GAIN_DB,
        ).samples,
    };
  },
};

/** @param inputId `microphone`, `none`, or an id that `createStream` accepts. */
export function createInput(inputId: string): AudioInput {
  switch (inputId) {
    case 'microphone':
      return openMicrophone;
    case 'none':
      return async () => () => {};
    default:
      return createStreamInput(() => createStream(inputId));
  }
}

/** @param inputId A sample chord's id, a key of STREAM_FACTORIES, `sine:TONES` or `harmonic:TONES`. */
export async function createStream(inputId: string): Promise<SignalStream> {
  const [timbre, notation] = inputId.split(':');
  if (timbre === 'sine') {
    return createChordStream(parseTones(notation));
  }
  if (timbre === 'harmonic') {
    return createChordStream(
      parseTones(notation, { partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES }),
    );
  }
  if (inputId in STREAM_FACTORIES) {
    return STREAM_FACTORIES[inputId]();
  }
  const sampleUrl = SAMPLE_URLS[`../../samples/${inputId}.wav`];
  if (sampleUrl === undefined) {
    throw new Error(`Unknown inputId "${inputId}".`);
  }
  const response = await fetch(sampleUrl);
  return loopSignal(await decodeAudio(await response.arrayBuffer()));
}

/** B♭ major, with the root and the fifth groupCents from their just targets. */
function createTriadStream(thirdCents: Envelope, groupCents = 0): SignalStream {
  const [root, third, fifth] = parseTones('Bb3 D4 F4', {
    partialAmplitudes: HARMONIC_PARTIAL_AMPLITUDES,
  });
  return createChordStream([
    { ...root, cents: groupCents },
    { ...third, cents: thirdCents },
    { ...fifth, cents: groupCents + 2 },
  ]);
}
