import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH="${CHROMIUM_PATH}" does not exist.`);
    }
    return CHROMIUM_PATH;
  }
  const executablePath = PATH.split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
