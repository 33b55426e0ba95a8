/* global self, caches */
// Lets the app start with no network. It keeps only the page: the browser's own
// cache holds the scripts, and the API's replies never pass through here.
const CACHE = 'page'

self.addEventListener('install', event => {
  self.skipWaiting()
  // Where the browser can, scripts and API calls skip this worker altogether.
  event.addRoutes?.(
    ['/_expo/*', '/api/*'].map(urlPattern => ({
      condition: { urlPattern },
      source: 'network',
    }))
  )
  event.waitUntil(caches.open(CACHE).then(cache => cache.add('/')))
})

async function keep(reply) {
  await (await caches.open(CACHE)).put('/', reply)
}

async function page(event) {
  try {
    const fresh = await fetch(event.request)
    if (fresh.ok) event.waitUntil(keep(fresh.clone()))
    return fresh
  } catch {
    return (await caches.match('/')) ?? Response.error()
  }
}

self.addEventListener('fetch', event => {
  const { mode, url } = event.request
  // Paths with a dot are files, and the console needs the network anyway.
  const isScreen = !/^\/(api|admin|metrics)\b|\./.test(new URL(url).pathname)
  if (mode === 'navigate' && isScreen) event.respondWith(page(event))
})
