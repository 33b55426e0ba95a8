import { APP_LINK } from '@autoinvest/contract/payments'

/** What to do with an address that a checkout's page goes to. */
export type CheckoutLink =
  | { leads: 'inside' | 'back' | 'nowhere' }
  /** `fallback` is a web page for a phone that lacks the app. */
  | { leads: 'app'; url: string; fallback?: string }

const WEB = /^(https?|about|data|blob):/i
/** These would reach into the phone rather than open another app. */
const LOCAL = /^(file|content|javascript):/i

/** Android's `intent://pay/1#Intent;scheme=bank;end` stands for `bank://pay/1`, which `Linking` can open. */
function readIntent(link: string): { url: string; fallback?: string } {
  const [, address = link, extras = ''] =
    /^intent:(.*)#Intent;(.*)/i.exec(link) ?? []
  const named = new URLSearchParams(
    extras.replaceAll('+', '%2B').replaceAll(';', '&')
  )
  const scheme = named.get('scheme')
  const fallback = named.get('S.browser_fallback_url') ?? ''
  return {
    url: scheme ? `${scheme}:${address}` : address,
    fallback: fallback.startsWith('https://') ? fallback : undefined,
  }
}

export function readCheckoutLink(
  link: string,
  isTopFrame: boolean
): CheckoutLink {
  if (WEB.test(link)) return { leads: 'inside' }
  if (!isTopFrame) return { leads: 'nowhere' }
  const target = /^intent:/i.test(link) ? readIntent(link) : { url: link }
  if (target.url.startsWith(APP_LINK)) return { leads: 'back' }
  return LOCAL.test(target.url)
    ? { leads: 'nowhere' }
    : { leads: 'app', ...target }
}
