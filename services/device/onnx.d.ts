/** scripts/release/metroTransformer.js inlines the file. */
declare module '*.onnx' {
  const contentsBase64: string;
  export default contentsBase64;
}
