import type { Locale } from '@autoinvest/contract/text'

import type { Theme } from '@/lib/theme'

/** Matches the page's scrollbars, focus ring and language to the app. */
export function dressHost(theme: Theme, language: Locale): void {
  const page = document.documentElement
  page.lang = language
  page.style.colorScheme = theme.scheme
  page.style.backgroundColor = theme.colors.section
  page.style.setProperty('--accent', theme.colors.accent)
}
