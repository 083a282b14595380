// Jest has no native views, so the sortable list always logs this.
const GESTURE_LOG_PATTERN = /animatedRef is not initialized/;

/** Drops the known gesture logs for the rest of the test file, and prints all others. */
export function filterGestureLogs() {
  for (const level of ['error', 'warn'] as const) {
    const writeLog = console[level];
    jest.spyOn(console, level).mockImplementation((message, ...details) => {
      if (!GESTURE_LOG_PATTERN.test(String(message))) {
        writeLog(message, ...details);
      }
    });
  }
}
