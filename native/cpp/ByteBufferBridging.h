#pragma once

#include <react/bridging/Bridging.h>

#include <algorithm>

#include "OnnxModel.h"

namespace facebook::react {

/** Copies between ArrayBuffer and ByteBuffer on the JavaScript thread. */
template <>
struct Bridging<purethird::ByteBuffer> {
  static purethird::ByteBuffer fromJs(
      jsi::Runtime& runtime,
      const jsi::Object& object) {
    if (!object.isArrayBuffer(runtime)) {
      throw jsi::JSError(runtime, "The argument must be an ArrayBuffer");
    }
    auto arrayBuffer = object.getArrayBuffer(runtime);
    const uint8_t* data = arrayBuffer.data(runtime);
    return {std::vector<uint8_t>(data, data + arrayBuffer.size(runtime))};
  }

  static jsi::Object toJs(
      jsi::Runtime& runtime,
      const purethird::ByteBuffer& buffer) {
    // Unlike jsi::MutableBuffer, the global constructor works on every engine.
    auto object =
        runtime.global()
            .getPropertyAsFunction(runtime, "ArrayBuffer")
            .callAsConstructor(runtime, static_cast<double>(buffer.bytes.size()))
            .asObject(runtime);
    std::copy(
        buffer.bytes.begin(),
        buffer.bytes.end(),
        object.getArrayBuffer(runtime).data(runtime));
    return object;
  }
};

} // namespace facebook::react
