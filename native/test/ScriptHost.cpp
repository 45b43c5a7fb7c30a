/**
 * Runs a script on JavaScriptCore through React Native's JSI, with these globals:
 *
 *   nativeModule     a NativeNoteDetector
 *   destroyModule()  destroys it, leaving the runtime alive
 *   finish(text)     prints text, then destroys the runtime and the module
 *
 * Usage: script-host < SCRIPT
 */

#include <JSCRuntime.h>

#include <condition_variable>
#include <iostream>
#include <iterator>
#include <mutex>
#include <queue>

#include "NativeNoteDetector.h"

namespace jsi = facebook::jsi;
namespace react = facebook::react;

namespace {

/** Queues calls from any thread for the main thread's event loop. */
class QueueingCallInvoker : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& call) noexcept override {
    std::lock_guard lock(mutex_);
    calls_.push(std::move(call));
    callAdded_.notify_one();
  }

  void invokeSync(react::CallFunc&&) override {
    throw std::logic_error("invokeSync is not supported");
  }

  react::CallFunc waitForCall() {
    std::unique_lock lock(mutex_);
    callAdded_.wait(lock, [this] { return !calls_.empty(); });
    auto call = std::move(calls_.front());
    calls_.pop();
    return call;
  }

 private:
  std::mutex mutex_;
  std::condition_variable callAdded_;
  std::queue<react::CallFunc> calls_;
};

/** Unlike a host object, the result leaves the module's lifetime to the caller. */
jsi::Object exportMethods(jsi::Runtime& runtime, react::TurboModule& module) {
  jsi::Object methods(runtime);
  for (const auto& name : module.getPropertyNames(runtime)) {
    methods.setProperty(runtime, name, module.get(runtime, name));
  }
  return methods;
}

} // namespace

int main() {
  const std::string script(std::istreambuf_iterator<char>(std::cin), {});
  auto invoker = std::make_shared<QueueingCallInvoker>();
  auto module = std::make_shared<purethird::NativeNoteDetector>(invoker);
  auto runtime = facebook::jsc::makeJSCRuntime();
  bool isFinished = false;

  const auto setGlobal = [&](const char* name, auto&& value) {
    runtime->global().setProperty(
        *runtime, name, react::bridging::toJs(*runtime, std::move(value), invoker));
  };
  setGlobal("nativeModule", exportMethods(*runtime, *module));
  setGlobal("destroyModule", [&] { module.reset(); });
  setGlobal("finish", [&](std::string text) {
    std::cout << text;
    isFinished = true;
  });

  runtime->evaluateJavaScript(
      std::make_shared<jsi::StringBuffer>(script), "script.js");
  while (!isFinished) {
    invoker->waitForCall()(*runtime);
  }

  // TurboModuleBinding's destructor does this when React Native shuts down.
  react::LongLivedObjectCollection::get(*runtime).clear();
  runtime.reset();
  module.reset();
  return 0;
}
