#!/usr/bin/env bash
# Parses and lints every Swift file, then compiles and tests the files that need only Foundation.
# Needs Swift 6 on PATH. SWIFT names another executable.
set -euo pipefail

swift=${SWIFT:-swift}

"$swift" format lint --strict --recursive modules targets test/native/swift/{Package.swift,Tests}
"$swift" test --package-path test/native/swift --scratch-path build/swift -Xswiftc -warnings-as-errors
