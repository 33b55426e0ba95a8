import { getLocales } from 'expo-localization'

export const preferredLanguage = (): string | null | undefined =>
  getLocales()[0]?.languageCode
