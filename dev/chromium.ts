import which from 'which';

/** The address bar's popups and a spare renderer process cost about a second of CPU per browser context. */
const UNUSED_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];

/** The flag replaces Playwright's own list, so these repeat the entries that matter on Linux. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** Playwright launch options for the installed Chromium. Playwright downloads no browser of its own. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [`--disable-features=${[...UNUSED_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`],
  };
}
