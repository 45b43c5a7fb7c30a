#include "OnnxModel.h"

#include <algorithm>
#include <stdexcept>

namespace purethird {

namespace {

Ort::Env createEnvironment() {
  Ort::Env environment(ORT_LOGGING_LEVEL_ERROR, "PureThird");
  environment.DisableTelemetryEvents();
  return environment;
}

/** The same options as NodeNoteDetector's. docs/model.md gives the reasons. */
Ort::SessionOptions createSessionOptions() {
  Ort::SessionOptions options;
  options.SetIntraOpNumThreads(1);
  options.SetInterOpNumThreads(1);
  options.SetGraphOptimizationLevel(ORT_ENABLE_EXTENDED);
  return options;
}

Ort::Value createInputTensor(
    const std::vector<int64_t>& shape,
    const ByteBuffer& input) {
  Ort::AllocatorWithDefaultOptions allocator;
  auto tensor =
      Ort::Value::CreateTensor<float>(allocator, shape.data(), shape.size());
  const size_t expectedByteCount = tensor.GetTensorSizeInBytes();
  if (input.bytes.size() != expectedByteCount) {
    throw std::invalid_argument(
        "input must have " + std::to_string(expectedByteCount) +
        " bytes, got " + std::to_string(input.bytes.size()));
  }
  std::copy(
      input.bytes.begin(),
      input.bytes.end(),
      tensor.GetTensorMutableData<uint8_t>());
  return tensor;
}

ByteBuffer copyTensorData(const Ort::Value& tensor) {
  const auto* data = tensor.GetTensorData<uint8_t>();
  return {std::vector<uint8_t>(data, data + tensor.GetTensorSizeInBytes())};
}

} // namespace

OnnxModel::OnnxModel(const ByteBuffer& modelFile)
    : environment_(createEnvironment()),
      session_(
          environment_,
          modelFile.bytes.data(),
          modelFile.bytes.size(),
          createSessionOptions()) {}

OutputsByName OnnxModel::run(const ByteBuffer& input) {
  const auto inputTensor = createInputTensor(
      session_.GetInputTypeInfo(0).GetTensorTypeAndShapeInfo().GetShape(),
      input);
  const std::string inputName = session_.GetInputNames().at(0);
  const char* inputNamePointer = inputName.c_str();

  const std::vector<std::string> outputNames = session_.GetOutputNames();
  std::vector<const char*> outputNamePointers;
  for (const auto& outputName : outputNames) {
    outputNamePointers.push_back(outputName.c_str());
  }

  const auto outputTensors = session_.Run(
      Ort::RunOptions{nullptr},
      &inputNamePointer,
      &inputTensor,
      1,
      outputNamePointers.data(),
      outputNamePointers.size());

  OutputsByName outputs;
  for (size_t index = 0; index < outputNames.size(); index++) {
    outputs[outputNames[index]] = copyTensorData(outputTensors[index]);
  }
  return outputs;
}

} // namespace purethird
