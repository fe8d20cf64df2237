import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!found)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program file.',
    );
  return found;
}

/** How Playwright starts the installed Chromium, without its calls home. */
export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-component-update', '--disable-sync'],
};
