import { onlineManager } from '@tanstack/react-query'

/** The query client follows the browser's events, but assumes an online start. */
export function watchConnection(): void {
  onlineManager.setOnline(navigator.onLine)
}
