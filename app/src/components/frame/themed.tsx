import { StatusBar } from 'expo-status-bar'
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
} from 'react'
import { useColorScheme } from 'react-native'
import {
  configureFonts,
  type MD3Theme,
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
} from 'react-native-paper'
import { ThemeProvider } from 'styled-components/native'

import { Icon, isIconName } from '@/components/common/icon'
import { Toasts } from '@/components/common/toasts'
import { useLanguage } from '@/hooks/use-language'
import { useReducedMotion } from '@/hooks/use-reduced-motion'
import { useAppSelector } from '@/hooks/use-store'
import { dressHost } from '@/lib/device/appearance'
import { type Theme, themes } from '@/lib/theme'

const fonts = configureFonts({
  config: { fontFamily: 'System', letterSpacing: 0 },
})

const paperSettings = {
  icon: ({ name, size }: { name: string; size: number }) =>
    isIconName(name) ? <Icon name={name} size={size} /> : null,
}

function paperTheme(
  base: MD3Theme,
  { scheme, colors }: Theme,
  still: boolean
): MD3Theme {
  return {
    ...base,
    dark: scheme === 'dark',
    fonts,
    animation: { scale: still ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onButton,
      background: colors.section,
      surface: colors.section,
      surfaceVariant: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.chip,
      onSurfaceDisabled: colors.hint,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.loss,
      backdrop: colors.scrim,
    },
  }
}

/** Feeds the chosen theme to styled-components, Paper and the host. */
export function Themed({ children }: PropsWithChildren): ReactElement {
  const choice = useAppSelector(state => state.preferences.theme)
  const device = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = themes[choice === 'device' ? device : choice]
  // Importing Paper's own themes by name would bundle the whole library.
  const base = usePaperTheme()
  const still = useReducedMotion()
  const paper = useMemo(
    () => paperTheme(base, theme, still),
    [base, theme, still]
  )
  const language = useLanguage()

  useEffect(() => dressHost(theme, language), [theme, language])

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paper} settings={paperSettings}>
        {/* The provider above overwrites a given theme's animation scale. */}
        <PaperThemeProvider theme={paper}>{children}</PaperThemeProvider>
      </PaperProvider>
      <Toasts />
    </ThemeProvider>
  )
}
