import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = COMMANDS.flatMap(command => folders.map(folder => path.join(folder, command)));
  const found = process.env.CHROMIUM || candidates.find(existsSync);
  if (!found) {
    throw new Error('Chromium is not on the PATH. Set CHROMIUM to the path of Chromium or Chrome.');
  }
  return found;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
    // Playwright would exit on Ctrl+C before the caller has stopped its other servers.
    handleSIGINT: false,
  });
}
