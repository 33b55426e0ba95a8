/** A stroke is part of its letter, so Unicode does not take it off. */
const STROKED: Record<string, string> = { đ: 'd', Đ: 'D', ł: 'l', Ł: 'L' }

/** `Đặng Łukáš` is `Dang Lukas`. */
export const withoutAccents = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[đĐłŁ]/g, letter => STROKED[letter]!)

/** How texts are compared in a search: neither case nor accents count. */
export const plain = (text: string): string =>
  withoutAccents(text).toLowerCase()
