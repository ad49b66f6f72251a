import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

const CACHE_NAME = 'app-files';

function listAppFileUrls(): string[] {
  const resourceUrls = performance.getEntriesByType('resource').map(({ name }) => name);
  const scriptUrls = resourceUrls.filter((url) => url.endsWith('.js'));
  return [...new Set(['/', interUrl, ...scriptUrls].map((url) => new URL(url, location.origin).href))];
}

/** Saves the page and the scripts loaded so far for public/service-worker.js, and deletes those of older releases. */
export async function saveOfflineFiles(): Promise<void> {
  // Only an export has files that never change, and browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !isSecureContext) return;

  const urls = listAppFileUrls();
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(urls);
  const outdatedRequests = (await cache.keys()).filter(({ url }) => !urls.includes(url));
  await Promise.all(outdatedRequests.map((request) => cache.delete(request)));
  await navigator.serviceWorker.register('/service-worker.js');
}
