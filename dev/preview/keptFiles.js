/* eslint-env serviceworker */

// Serves the files that device/files.ts keeps, so that their addresses outlive a reload.
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
  if (event.request.url.startsWith(`${self.location.origin}/kept/`)) {
    event.respondWith(caches.match(event.request));
  }
});
