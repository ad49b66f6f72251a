import which from 'which';

/** Playwright launch options for the installed Chromium. Playwright downloads no browser of its own. */
export function getChromiumOptions(): { executablePath: string } {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
