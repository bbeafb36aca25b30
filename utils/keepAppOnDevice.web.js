const PREFIX = 'gateboard.app.';

/** Stores this build's page and each file that it loads, for public/offline.js to serve, and drops older builds. */
async function storeBuild() {
  const name = PREFIX + [...document.querySelectorAll('script[defer]')].map((script) => script.src).join();
  const cache = await caches.open(name);
  const store = async (url) => (await cache.match(url)) ?? cache.add(url);
  await store('/');
  new PerformanceObserver((loads) => {
    const own = loads.getEntries().filter((load) => /^\/(_expo|assets)\//.test(load.name.replace(location.origin, '')));
    own.forEach((load) => load.initiatorType !== 'fetch' && store(load.name).catch(() => {}));
  }).observe({ type: 'resource', buffered: true });

  for (const old of await caches.keys()) if (old.startsWith(PREFIX) && old !== name) await caches.delete(old);
  await navigator.serviceWorker.register('/offline.js');
}

export function keepAppOnDevice() {
  // Without it the app still works, and only a reload needs a signal.
  if (process.env.NODE_ENV === 'production' && window.isSecureContext) storeBuild().catch(() => {});
}
