// Answers from the copy that src/platform/offline-files.web.ts saves, and only when the server does not answer.
// The network always comes first, so a new release is picked up at the next page load.

async function fetchWithCacheFallback(request) {
  const response = await fetch(request).catch(() => Response.error());
  const isUnavailable = response.type === 'error' || response.status >= 500;
  if (!isUnavailable) return response;
  // Every screen's URL serves the same page.
  const cachedUrl = request.mode === 'navigate' ? '/' : request.url;
  return (await caches.match(cachedUrl, { ignoreVary: true })) ?? response;
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const isApiRequest = new URL(event.request.url).pathname.startsWith('/api/');
  if (!isApiRequest) event.respondWith(fetchWithCacheFallback(event.request));
});
