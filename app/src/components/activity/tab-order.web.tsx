import type { KeyboardEvent, PropsWithChildren, ReactElement } from 'react'

const STOPS = 'input, button:enabled, [tabindex="0"]'

function follow(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Tab') return
  // The floating copy of a heading is no stop: its original is one.
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>(STOPS)]
  const seen = stops
    .filter(stop => !stop.closest('[data-testid=stuck-heading]'))
    .map(stop => ({ stop, box: stop.getBoundingClientRect() }))
    .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
  const at = seen.findIndex(({ stop }) => stop === event.target)
  if (at < 0) return
  const next = seen[at + (event.shiftKey ? -1 : 1)]?.stop
  if (next) {
    event.preventDefault()
    next.focus()
  } else {
    // From there the browser's own step leaves the list.
    stops.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true })
  }
}

/** A list that reuses its rows keeps them out of order, so Tab goes by where they are drawn. */
export function TabOrder({ children }: PropsWithChildren): ReactElement {
  return (
    <div style={{ display: 'contents' }} onKeyDown={follow}>
      {children}
    </div>
  )
}
