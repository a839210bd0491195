import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const commands = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

function usualPlaces() {
  const { PATH = '', PROGRAMFILES, LOCALAPPDATA } = process.env;
  const windowsFolders = [PROGRAMFILES, process.env['PROGRAMFILES(X86)'], LOCALAPPDATA];
  return [
    ...commands.flatMap((name) => PATH.split(path.delimiter).map((dir) => path.join(dir, name))),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...windowsFolders.flatMap((dir) =>
      dir ? path.join(dir, 'Google', 'Chrome', 'Application', 'chrome.exe') : [],
    ),
  ];
}

/** Existing is not enough on Linux: it may be a placeholder, or lack its system libraries. */
export function isUsableBrowser(/** @type {string} */ file) {
  if (!existsSync(file)) return false;
  return process.platform !== 'linux' || spawnSync(file, ['--version']).status === 0;
}

/** The CHROMIUM setting, or else a Chromium or Chrome that is already on this computer. */
export function findBrowser() {
  return process.env.CHROMIUM || usualPlaces().find(isUsableBrowser);
}
