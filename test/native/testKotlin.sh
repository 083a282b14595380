#!/usr/bin/env bash
# Lints every Kotlin file, then compiles and tests the files that need no Android SDK.
# Needs ktlint, kotlinc and java on PATH. KOTLIN_TEST_CLASSPATH lists the Gson and JUnit 4 jars.
set -euo pipefail

library_classpath=${KOTLIN_TEST_CLASSPATH:-/usr/share/java/gson.jar:/usr/share/java/junit4.jar}
test_jar=build/kotlin/tests.jar
test_classes=()
for test_file in test/native/kotlin/*Test.kt; do
  test_classes+=("ca.nordet.wear.logic.$(basename "$test_file" .kt)")
done

ktlint --relative 'modules/**/*.kt' 'targets/**/*.kt' 'test/native/**/*.kt'
kotlinc -Werror -include-runtime -classpath "$library_classpath" -d "$test_jar" \
  targets/wear/src/main/java/ca/nordet/wear/logic test/native/kotlin
java -classpath "$test_jar:$library_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
