import {
  FIRST_OUTPUT_FRAME_INDEX,
  OUTPUT_FRAME_COUNT,
  WINDOW_SAMPLE_COUNT,
} from '../../analysis/modelGeometry';
import { addNetwork, CONTEXT_FRAME_COUNT } from './addNetwork';
import { addConstantQPower, addNormalizedLevels } from './addSpectrogram';
import { encodeModel } from './encodeModel';
import { GraphBuilder } from './GraphBuilder';
import { readWeights } from './readWeights';

/** Builds the ONNX file of Basic Pitch, cropped to the frames that the app uses. */
export function buildModel(): Uint8Array {
  const graph = new GraphBuilder();
  const addWeight = readWeights(graph);
  const audio = { name: 'audio', shape: [1, WINDOW_SAMPLE_COUNT, 1] };

  const levels = addNormalizedLevels(
    graph,
    addWeight,
    addConstantQPower(graph, addWeight, audio),
    FIRST_OUTPUT_FRAME_INDEX - CONTEXT_FRAME_COUNT,
    OUTPUT_FRAME_COUNT + 2 * CONTEXT_FRAME_COUNT,
  );
  const { notes, onsets } = addNetwork(graph, addWeight, levels);

  return encodeModel(graph, {
    name: 'basic-pitch',
    docString:
      'Basic Pitch, Copyright 2022 Spotify AB, Apache-2.0. Converted to ONNX and cropped for PureThird.',
    inputs: [audio],
    outputs: [
      graph.addOutput('notes', notes),
      graph.addOutput('onsets', onsets),
    ],
  });
}
