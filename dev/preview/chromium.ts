import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const ON_A_MAC = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export const NO_CHROMIUM = 'Install Chromium or Chrome, or set CHROMIUM to its path.';

export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = COMMANDS.flatMap(command => folders.map(folder => path.join(folder, command)));
  return process.env.CHROMIUM || [...candidates, ON_A_MAC].find(existsSync);
}

export function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(NO_CHROMIUM);
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-background-networking'],
    // Playwright would exit on Ctrl+C before the caller has stopped its other servers.
    handleSIGINT: false,
  });
}
