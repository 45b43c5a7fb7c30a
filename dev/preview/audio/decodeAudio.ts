import { SAMPLE_RATE_HZ } from '../../../analysis/modelGeometry';
import type { Signal } from '../../signals/Signal';

/** Decodes an audio file to mono at the model's rate. Rejects if the browser cannot decode it. */
export async function decodeAudio(fileBytes: ArrayBuffer): Promise<Signal> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ);
  const buffer = await decoder.decodeAudioData(fileBytes);

  const downmixer = new OfflineAudioContext(1, buffer.length, SAMPLE_RATE_HZ);
  const source = new AudioBufferSourceNode(downmixer, { buffer });
  source.connect(downmixer.destination);
  source.start();
  const monoBuffer = await downmixer.startRendering();
  return {
    samples: monoBuffer.getChannelData(0),
    sampleRateHz: SAMPLE_RATE_HZ,
  };
}
