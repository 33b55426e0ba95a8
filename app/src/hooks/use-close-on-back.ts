import { useEffect, useEffectEvent } from 'react'

/** The open dialogs, the topmost last. */
const open: (() => void)[] = []

// Holding the step back, unlike adding a step, leaves the navigator's history true.
globalThis.navigation?.addEventListener('navigate', event => {
  const close = open.at(-1)
  if (event.navigationType !== 'traverse' || !event.userInitiated) return
  if (!close || !event.cancelable) return
  // The console and Activity keep what is open in the address, and see to Back themselves.
  const { pathname } = new URL(event.destination.url)
  if (pathname === location.pathname || pathname.startsWith('/admin')) return
  event.preventDefault()
  close()
})

/** For the web: while it is `shown`, the browser's Back closes it and stays on the screen. */
export function useCloseOnBack(shown: boolean, onClose: () => void): void {
  const closeNow = useEffectEvent(onClose)
  useEffect(() => {
    if (!shown) return
    const close = (): void => closeNow()
    open.push(close)
    return () => void open.splice(open.indexOf(close), 1)
  }, [shown])
}
