#!/usr/bin/env bash
# Compiles the Turbo Module for Linux, then runs test/native/ against it.
set -euo pipefail
cd "$(dirname "$0")/../.."

NATIVE_TOOLS_PREFIX=$(realpath --canonicalize-missing "${NATIVE_TOOLS_PREFIX:-build/native-tools}")
export NATIVE_TOOLS_PREFIX

exit_with_missing_tool() {
  echo "$1 was not found. docs/building.md lists the tools that this test needs." >&2
  exit 1
}

for program in make pkg-config "${CXX:-g++}"; do
  command -v "$program" >/dev/null || exit_with_missing_tool "$program"
done
pkg-config --exists javascriptcoregtk-4.1 || exit_with_missing_tool libjavascriptcoregtk-4.1-dev
for file in lib/libonnxruntime.so.1.24.2 include/folly/dynamic.h; do
  [[ -f "$NATIVE_TOOLS_PREFIX/$file" ]] || exit_with_missing_tool "$NATIVE_TOOLS_PREFIX/$file"
done

make --silent --jobs "$(nproc)" --file native/test/Makefile
npx jest --config test/native/jest.config.js "$@"
