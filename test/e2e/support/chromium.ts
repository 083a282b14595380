import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH="${configuredPath}" does not exist.`);
    }
    return configuredPath;
  }
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
