/** Where the browser refuses, the app still works offline until it is reloaded. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker?.register('/offline.js').catch(() => {})
}
