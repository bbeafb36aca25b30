// Serves the web app from the copy that utils/keepAppOnDevice.web.js stores.
const PATIENCE_MS = 4000;

/** The page comes from the network when it can, so that a new build is seen at once. */
async function page(request) {
  const stored = await caches.match('/');
  if (!stored) return fetch(request);
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored));
  return Promise.race([fetch(request).catch(() => stored), patience]);
}

const file = async (request) => (await caches.match(request)) ?? fetch(request);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || new URL(request.url).origin !== location.origin) return;
  event.respondWith(request.mode === 'navigate' ? page(request) : file(request));
});
