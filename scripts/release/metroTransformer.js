const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const { babelTransformerPath } =
  getDefaultConfig(PROJECT_DIRECTORY).transformer;
const defaultTransformer = require(babelTransformerPath);

/**
 * Turns an .onnx file into a module that exports its contents as base64, so
 * that loading the model needs no platform code.
 */
function transform(input) {
  if (path.extname(input.filename) !== '.onnx') {
    return defaultTransformer.transform(input);
  }
  // Metro decodes input.src as UTF-8, which corrupts a binary file.
  const filePath = path.resolve(PROJECT_DIRECTORY, input.filename);
  const src = `export default '${readFileSync(filePath, 'base64')}';`;
  return defaultTransformer.transform({ ...input, src });
}

module.exports = { ...defaultTransformer, transform };
