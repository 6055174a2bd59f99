import { accessSync, constants, statSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

const MACOS_APPLICATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function isExecutableFile(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

/** Returns the path of Chromium or Chrome: `CHROMIUM_PATH` if set, else the first one installed. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!isExecutableFile(configuredPath)) {
      throw new Error(`CHROMIUM_PATH "${configuredPath}" is not an executable file`);
    }
    return configuredPath;
  }

  const directories: string[] = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  const executablePath = [
    ...EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))),
    ...MACOS_APPLICATION_PATHS,
  ].find(isExecutableFile);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
