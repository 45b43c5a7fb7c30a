#include "NativeNoteDetector.h"

#include <optional>
#include <stdexcept>
#include <utility>

namespace purethird {

namespace {

/** A task's return value, or the message of the exception that it threw. */
template <typename Result>
struct TaskOutcome {
  std::optional<Result> result;
  std::string errorMessage;
};

template <typename Result>
TaskOutcome<Result> runTask(const std::function<Result()>& task) {
  try {
    return {task(), ""};
  } catch (const std::exception& exception) {
    return {std::nullopt, exception.what()};
  }
}

react::Error createError(
    const std::string& methodName,
    const std::string& reason) {
  return {"NativeNoteDetector." + methodName + " failed: " + reason};
}

} // namespace

NativeNoteDetector::NativeNoteDetector(
    std::shared_ptr<react::CallInvoker> jsInvoker)
    : NativeNoteDetectorCxxSpec(std::move(jsInvoker)) {}

NativeNoteDetector::~NativeNoteDetector() {
  // The worker uses this object's members.
  joinWorker();
}

react::AsyncPromise<std::nullptr_t> NativeNoteDetector::loadModel(
    jsi::Runtime& runtime,
    ByteBuffer modelFile) {
  return runOnWorker<std::nullptr_t>(
      runtime, "loadModel", [this, modelFile = std::move(modelFile)] {
        model_ = std::make_unique<OnnxModel>(modelFile);
        return nullptr;
      });
}

react::AsyncPromise<OutputsByName> NativeNoteDetector::runModel(
    jsi::Runtime& runtime,
    ByteBuffer samples) {
  return runOnWorker<OutputsByName>(
      runtime, "runModel", [this, samples = std::move(samples)] {
        if (model_ == nullptr) {
          throw std::logic_error("no model is loaded");
        }
        return model_->run(samples);
      });
}

template <typename Result>
react::AsyncPromise<Result> NativeNoteDetector::runOnWorker(
    jsi::Runtime& runtime,
    const std::string& methodName,
    std::function<Result()> task) {
  react::AsyncPromise<Result> promise(runtime, jsInvoker_);
  if (isBusy_) {
    promise.reject(createError(methodName, "another call is in flight"));
    return promise;
  }

  auto settlePromise = [weakModule = weak_from_this(), methodName, promise](
                           TaskOutcome<Result> outcome) mutable {
    const auto module = weakModule.lock();
    if (module == nullptr) {
      promise.reject(createError(methodName, "the module was destroyed"));
      return;
    }
    module->isBusy_ = false;
    if (outcome.result.has_value()) {
      promise.resolve(std::move(*outcome.result));
    } else {
      promise.reject(createError(methodName, outcome.errorMessage));
    }
  };

  joinWorker();
  // The promise holds JSI values, so the worker moves it to the JavaScript
  // thread instead of settling or releasing it.
  worker_ = std::thread([this,
                         task = std::move(task),
                         settlePromise = std::move(settlePromise)]() mutable {
    jsInvoker_->invokeAsync(
        [outcome = runTask(task),
         settlePromise = std::move(settlePromise)](jsi::Runtime&) mutable {
          settlePromise(std::move(outcome));
        });
  });
  isBusy_ = true;
  return promise;
}

void NativeNoteDetector::joinWorker() {
  if (worker_.joinable()) {
    worker_.join();
  }
}

} // namespace purethird
