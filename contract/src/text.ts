export const LOCALES = ['cs', 'en'] as const
export type Locale = (typeof LOCALES)[number]

/** One sentence in both languages. */
export type Text = Record<Locale, string>

const byEnglish = new Map<string, Text>()

/**
 * Declares a zod error message in both languages, so that a form and the
 * server refuse an input with the same words.
 */
export function says(text: Text): string {
  byEnglish.set(text.en, text)
  return text.en
}

/** The translation of a message declared with `says`, if it is one. */
export function translated(
  message: string,
  locale: Locale
): string | undefined {
  return byEnglish.get(message)?.[locale]
}
