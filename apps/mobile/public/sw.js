// Keeps the page and its hashed files, so that the web build opens offline. The app keeps its own data.
const cacheName = 'app';
const patienceMs = 3000;
const isHashedFile = (path) => /^\/(_expo\/static|assets)\//.test(path);
const isServersOwn = (path) => /^\/(api|admin|gateway)(\/|$)/.test(path);

/** Stores a new release's page only once its scripts are stored, then drops the last release's files. */
async function keepPage() {
  const cache = await caches.open(cacheName);
  const page = await fetch('/', { cache: 'no-cache' });
  const html = await page.clone().text();
  if (html === (await (await cache.match('/'))?.text())) return;
  const files = [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => path).filter(isHashedFile);
  if (!page.ok || files.length === 0) return;
  await cache.addAll([...new Set(files)]);
  await cache.put('/', page);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== '/' && !files.includes(pathname)) await cache.delete(request);
  }
}

async function openPage(request) {
  const kept = await caches.match('/');
  // Home opens without waiting for the network, so a new release shows from the start after it was found.
  if (kept && new URL(request.url).pathname === '/') return kept;
  const fresh = fetch(request);
  if (!kept) return fresh;
  const tooSlow = new Promise((resolve) => setTimeout(resolve, patienceMs, kept));
  return Promise.race([fresh.then((page) => (page.status < 500 ? page : kept)).catch(() => kept), tooSlow]);
}

async function openFile(event) {
  const cache = await caches.open(cacheName);
  const kept = await cache.match(event.request, { ignoreVary: true });
  if (kept) return kept;
  const file = await fetch(event.request);
  if (file.ok) event.waitUntil(cache.put(event.request, file.clone()));
  return file;
}

self.addEventListener('install', (event) => event.waitUntil(keepPage().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin || isServersOwn(pathname)) return;
  if (isHashedFile(pathname)) event.respondWith(openFile(event));
  else if (event.request.mode === 'navigate') {
    event.respondWith(openPage(event.request));
    event.waitUntil(keepPage().catch(() => {}));
  }
});
