# Builds the script host. run.sh calls this from the repository root, and sets
# NATIVE_TOOLS_PREFIX.

OUTPUT_DIRECTORY := build/native-test
CODEGEN_DIRECTORY := $(OUTPUT_DIRECTORY)/codegen
SPEC_HEADER := $(CODEGEN_DIRECTORY)/jni/react/renderer/components/PureThirdSpecs/PureThirdSpecsJSI.h
REACT_COMMON := node_modules/react-native/ReactCommon

APP_SOURCES := $(wildcard native/cpp/*.cpp) native/test/ScriptHost.cpp
REACT_SOURCES := \
	$(REACT_COMMON)/jsi/jsi/jsi.cpp \
	$(REACT_COMMON)/jsc/JSCRuntime.cpp \
	$(REACT_COMMON)/react/bridging/LongLivedObject.cpp \
	$(REACT_COMMON)/react/nativemodule/core/ReactCommon/TurboModule.cpp
APP_OBJECTS := $(APP_SOURCES:%.cpp=$(OUTPUT_DIRECTORY)/%.o)
REACT_OBJECTS := $(REACT_SOURCES:%.cpp=$(OUTPUT_DIRECTORY)/%.o)

LIBRARY_INCLUDE_DIRECTORIES := \
	$(dir $(SPEC_HEADER)) \
	$(REACT_COMMON) \
	$(REACT_COMMON)/callinvoker \
	$(REACT_COMMON)/jsc \
	$(REACT_COMMON)/jsi \
	$(REACT_COMMON)/react/nativemodule/core \
	$(NATIVE_TOOLS_PREFIX)/include \
	$(NATIVE_TOOLS_PREFIX)/include/onnxruntime/core/session

COMPILE_FLAGS := -std=c++20 -DNDEBUG -DGLOG_USE_GLOG_EXPORT -MD -MP -Inative/cpp \
	$(addprefix -isystem ,$(LIBRARY_INCLUDE_DIRECTORIES)) \
	$(shell pkg-config --cflags javascriptcoregtk-4.1)
# ONNX Runtime needs the libstdc++ that is installed beside it, which may be newer than the system's.
LINK_FLAGS := -pthread $(shell pkg-config --libs javascriptcoregtk-4.1) \
	$(NATIVE_TOOLS_PREFIX)/lib/libonnxruntime.so $(NATIVE_TOOLS_PREFIX)/lib/libstdc++.so.6 \
	-Wl,-rpath,$(NATIVE_TOOLS_PREFIX)/lib

$(OUTPUT_DIRECTORY)/script-host: $(APP_OBJECTS) $(REACT_OBJECTS)
	$(CXX) $(CXXFLAGS) $^ $(LINK_FLAGS) -o $@

# The Android build treats warnings as errors too.
$(APP_OBJECTS): COMPILE_FLAGS += -Wall -Wextra -Werror
$(APP_OBJECTS): $(SPEC_HEADER)

$(OUTPUT_DIRECTORY)/%.o: %.cpp
	mkdir -p $(@D)
	$(CXX) $(CXXFLAGS) $(COMPILE_FLAGS) -c $< -o $@

# The two commands that React Native's Gradle plugin runs.
$(SPEC_HEADER): native/spec/NativeNoteDetector.ts
	mkdir -p $(CODEGEN_DIRECTORY)
	node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
		--platform android $(CODEGEN_DIRECTORY)/schema.json native/spec
	node node_modules/react-native/scripts/generate-specs-cli.js \
		--platform android --libraryName PureThirdSpecs \
		--schemaPath $(CODEGEN_DIRECTORY)/schema.json --outputDir $(CODEGEN_DIRECTORY)

-include $(APP_OBJECTS:.o=.d) $(REACT_OBJECTS:.o=.d)
