/**
 * A page cannot delete the browser's history, whose addresses hold a client's
 * searches and goals. So each entry is stamped with the number of sign-outs so
 * far, and one from before the last sign-out leads to the first screen.
 */
const SIGN_OUTS = 'sign-outs'

const signOuts = (): number => Number(localStorage.getItem(SIGN_OUTS))

let era = signOuts()

for (const method of ['pushState', 'replaceState'] as const) {
  const write = history[method].bind(history)
  history[method] = (state, title, url) => write({ ...state, era }, title, url)
}

function leaveOldEntry(): void {
  if (history.state?.era < era && !location.pathname.startsWith('/admin'))
    history.replaceState(null, '', '/')
}

// Both run before the navigator reads the address.
leaveOldEntry()
addEventListener('popstate', leaveOldEntry)

/** The navigator remembers screens too, so it starts afresh when this changes. */
export const historyEra = (): number => era

export function forgetHistory(): void {
  era = signOuts() + 1
  localStorage.setItem(SIGN_OUTS, String(era))
  history.replaceState(null, '', '/')
}
