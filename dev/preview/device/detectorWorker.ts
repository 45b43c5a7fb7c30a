import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import {
  WINDOW_SAMPLE_COUNT,
  type NoteActivations,
} from '../../../analysis/modelGeometry';
import modelUrl from '../../../assets/models/basic-pitch.onnx?url';
import { ignoreConsoleMessage } from '../ignoreConsoleMessage';

export type DetectorResponse = NoteActivations | Error;

// ONNX Runtime 1.24 logs this for every WebAssembly host, before any log level applies.
ignoreConsoleMessage('error', 'Unknown CPU vendor');
env.wasm.numThreads = 1;
env.wasm.wasmPaths = { wasm: wasmUrl };
const sessionPromise = InferenceSession.create(modelUrl);

async function detectNotes(samples: Float32Array): Promise<NoteActivations> {
  const session = await sessionPromise;
  const { notes, onsets } = await session.run({
    audio: new Tensor('float32', samples, [1, WINDOW_SAMPLE_COUNT, 1]),
  });
  return {
    notes: notes.data as Float32Array,
    onsets: onsets.data as Float32Array,
  };
}

onmessage = ({ data }: MessageEvent<Float32Array>) =>
  detectNotes(data).then(postMessage, error =>
    postMessage(new Error(String(error))),
  );
