import * as SplashScreen from 'expo-splash-screen'
import { setBackgroundColorAsync } from 'expo-system-ui'

import type { Locale } from '@autoinvest/contract/text'

import type { Theme } from '@/lib/theme'

void SplashScreen.preventAutoHideAsync()

/** Matches what lies outside React to the app, and reveals the app. */
export function dressHost(theme: Theme, _language: Locale): void {
  void setBackgroundColorAsync(theme.colors.section)
  SplashScreen.hide()
}
