import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const CHROMIUM_MISSING_MESSAGE =
  'Chromium was not found. Install it so that "chromium" is on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable, and start the command again.';

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome executable on `PATH`. */
export function getChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name))
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) throw new Error(CHROMIUM_MISSING_MESSAGE);
  return executablePath;
}
