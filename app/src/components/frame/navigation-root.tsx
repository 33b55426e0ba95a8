import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native'
import { type PropsWithChildren, type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import styled, { useTheme } from 'styled-components/native'

import { SandboxBanner } from '@/components/sandbox/sandbox-banner'
import { paint } from '@/lib/theme'
import { toast } from '@/lib/toast'

import { SheetHost } from './gestures'

interface Props<Params extends object> extends PropsWithChildren {
  linking: LinkingOptions<Params>
}

/** The themed container of the saver's app and of the staff console. */
export function NavigationRoot<Params extends object>({
  linking,
  children,
}: Props<Params>): ReactElement {
  const { t } = useTranslation()
  const { scheme, colors } = useTheme()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.section,
        text: colors.text,
        border: colors.divider,
        notification: colors.loss,
      },
    }),
    [scheme, colors]
  )

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onStateChange={toast.dropFailure}
      documentTitle={{
        formatter: options =>
          [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
    >
      <SheetHost>
        <AboveKeyboard behavior="padding">
          <Safe edges={['top', 'left', 'right']}>
            <SandboxBanner />
            {children}
          </Safe>
        </AboveKeyboard>
      </SheetHost>
    </NavigationContainer>
  )
}

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`

const Safe = styled(SafeAreaView)`
  flex: 1;
  background-color: ${paint('section')};
`
