/** expo-localization would build number formats for each of the browser's languages. */
export const preferredLanguage = (): string | null | undefined =>
  navigator.language.split('-')[0]
