import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { Platform, ScrollView, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import { size, space } from '@autoinvest/contract/tokens'

import { Brand } from '@/components/common/brand'
import { Column, Row } from '@/components/common/layout'
import { PinnedFooter } from '@/components/common/page-footer'
import { LanguageSwitch } from '@/components/frame/language-switch'
import { useGo } from '@/hooks/use-go'
import { useAppSelector } from '@/hooks/use-store'
import { useWide } from '@/hooks/use-wide'
import { paint } from '@/lib/theme'

import { WelcomePicture } from './welcome-picture'
import { WelcomeButtons, WelcomePitch } from './welcome-pitch'

export function WelcomeBody(): ReactElement | null {
  const go = useGo()
  const wide = useWide()
  const { height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const locked = useAppSelector(state => state.session.email !== null)
  // A phone with biometrics on starts at their prompt.
  useEffect(() => void (locked && go.to('SignIn')), [locked, go])
  if (!useIsFocused() && Platform.OS === 'web') return null

  return (
    <Ground>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <Centred $wide={wide}>
          <Top justify="space-between" wrap $wide={wide}>
            <Brand />
            <LanguageSwitch />
          </Top>
          {wide ? (
            <Halves>
              <WelcomePitch />
              <Column grow>
                <WelcomePicture height={440} />
              </Column>
            </Halves>
          ) : (
            <Column gap="xl">
              {/* The picture takes what the words and the buttons leave. */}
              <WelcomePicture
                height={Math.min(Math.max(height - 630, 110), 260)}
              />
              <WelcomePitch />
            </Column>
          )}
        </Centred>
      </ScrollView>
      {!wide && (
        <PinnedFooter bottomInset={bottom}>
          <WelcomeButtons />
        </PinnedFooter>
      )}
    </Ground>
  )
}

const Ground = styled.View`
  flex: 1;
  background-color: ${paint('section')};
`

const Centred = styled.View<{ $wide: boolean }>`
  flex-grow: 1;
  align-self: center;
  width: 100%;
  max-width: ${({ $wide }) => ($wide ? size.columns : size.column)}px;
  padding: 0 ${({ $wide }) => ($wide ? space.xxl : space.lg)}px ${space.md}px;
`

const Top = styled(Row)<{ $wide: boolean }>`
  min-height: ${({ $wide }) => ($wide ? 76 : 56)}px;
`

const Halves = styled(Row)`
  flex-grow: 1;
  gap: ${2 * space.xxl}px;
`
