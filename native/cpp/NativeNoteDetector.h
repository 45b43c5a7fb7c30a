#pragma once

#include <PureThirdSpecsJSI.h>

#include <cstddef>
#include <functional>
#include <memory>
#include <thread>

#include "ByteBufferBridging.h"
#include "OnnxModel.h"

namespace purethird {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

/**
 * Implements native/spec/NativeNoteDetector.ts. Each call runs on a worker
 * thread, and a call made before the previous one has settled is rejected.
 * Create it with std::make_shared.
 */
class NativeNoteDetector
    : public react::NativeNoteDetectorCxxSpec<NativeNoteDetector>,
      public std::enable_shared_from_this<NativeNoteDetector> {
 public:
  explicit NativeNoteDetector(std::shared_ptr<react::CallInvoker> jsInvoker);
  ~NativeNoteDetector() override;

  react::AsyncPromise<std::nullptr_t> loadModel(
      jsi::Runtime& runtime,
      ByteBuffer modelFile);

  react::AsyncPromise<OutputsByName> runModel(
      jsi::Runtime& runtime,
      ByteBuffer samples);

 private:
  template <typename Result>
  react::AsyncPromise<Result> runOnWorker(
      jsi::Runtime& runtime,
      const std::string& methodName,
      std::function<Result()> task);

  void joinWorker();

  /** Accessed only by the worker, of which there is one at a time. */
  std::unique_ptr<OnnxModel> model_;
  /** Accessed only on the JavaScript thread. */
  bool isBusy_ = false;
  std::thread worker_;
};

} // namespace purethird
