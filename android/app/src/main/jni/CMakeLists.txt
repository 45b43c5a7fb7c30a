cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)

# Defines the target from OnLoad.cpp, the autolinked libraries and the generated specs.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# build.gradle extracts the AAR there. Gradle packages each imported library that is linked.
file(TO_CMAKE_PATH "${ONNX_RUNTIME_DIRECTORY}" ONNX_RUNTIME_DIRECTORY)
add_library(onnxruntime SHARED IMPORTED)
set_target_properties(onnxruntime PROPERTIES
  IMPORTED_LOCATION "${ONNX_RUNTIME_DIRECTORY}/jni/${ANDROID_ABI}/libonnxruntime.so")

set(MODULE_SOURCE_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}/../../../../../native/cpp")
target_sources(${CMAKE_PROJECT_NAME} PRIVATE
  "${MODULE_SOURCE_DIRECTORY}/NativeNoteDetector.cpp"
  "${MODULE_SOURCE_DIRECTORY}/OnnxModel.cpp")
target_include_directories(${CMAKE_PROJECT_NAME} PRIVATE "${MODULE_SOURCE_DIRECTORY}")
target_include_directories(${CMAKE_PROJECT_NAME} SYSTEM PRIVATE "${ONNX_RUNTIME_DIRECTORY}/headers")
target_link_libraries(${CMAKE_PROJECT_NAME} onnxruntime)
