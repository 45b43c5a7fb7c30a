#pragma once

#include <cstdint>
#include <map>
#include <string>
#include <vector>

#include "onnxruntime_cxx_api.h"

namespace purethird {

/** A copy of an ArrayBuffer's contents, which any thread may use. */
struct ByteBuffer {
  std::vector<uint8_t> bytes;
};

using OutputsByName = std::map<std::string, ByteBuffer>;

/**
 * An ONNX Runtime session for a model with one float32 input of fixed shape.
 * The constructor and run throw std::exception on failure.
 */
class OnnxModel {
 public:
  explicit OnnxModel(const ByteBuffer& modelFile);

  OutputsByName run(const ByteBuffer& input);

 private:
  Ort::Env environment_;
  Ort::Session session_;
};

} // namespace purethird
