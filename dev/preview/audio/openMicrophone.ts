import type { AudioInput } from './AudioInput';
import processorUrl from './captureProcessor.js?url';

/** Captures the computer's microphone without the browser's voice processing, which removes held tones. */
export const openMicrophone: AudioInput = async onChunk => {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });
  const context = new AudioContext();
  await context.audioWorklet.addModule(processorUrl);
  const captureNode = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    onChunk({ samples: data, sampleRateHz: context.sampleRate });
  context.createMediaStreamSource(stream).connect(captureNode);

  return () => {
    captureNode.port.onmessage = null;
    stream.getTracks().forEach(track => track.stop());
    context.close();
  };
};
