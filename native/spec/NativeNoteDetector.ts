import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Codegen has no ArrayBuffer type, so each buffer is declared as an object. */
export interface Spec extends TurboModule {
  /** @param model An ArrayBuffer that holds the ONNX file. */
  loadModel(model: CodegenTypes.UnsafeObject): Promise<void>;
  /**
   * @param samples An ArrayBuffer of float32 samples, of the model's input length.
   * @returns An ArrayBuffer of float32 values for each model output, by name.
   */
  runModel(
    samples: CodegenTypes.UnsafeObject,
  ): Promise<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.get<Spec>('NativeNoteDetector');
