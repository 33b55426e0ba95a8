import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from 'styled-components/native'

import { Brand } from '@/components/common/brand'
import { Button } from '@/components/common/button'
import { IconBadge } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { LanguageSwitch } from '@/components/frame/language-switch'
import { WelcomePicture } from '@/components/home/welcome-picture'
import { useGo } from '@/hooks/use-go'
import { useAppSelector } from '@/hooks/use-store'
import { useWide } from '@/hooks/use-wide'

const POINTS = [
  { point: 'small', icon: 'piggy-bank' },
  { point: 'spread', icon: 'globe' },
  { point: 'fee', icon: 'wallet' },
] as const

export default function Welcome(): ReactElement | null {
  const { t } = useTranslation('home')
  const { colors, size, space } = useTheme()
  const go = useGo()
  const wide = useWide()
  const { height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const locked = useAppSelector(state => state.session.email !== null)
  // A phone with biometrics on starts at their prompt.
  useEffect(() => void (locked && go.to('SignIn')), [locked, go])
  if (!useIsFocused() && Platform.OS === 'web') return null

  const buttons = (
    <Column gap="sm" style={wide && { flexDirection: 'row' }}>
      <Button
        label={t('welcome.register')}
        grow={wide}
        onPress={() => go.to('Register')}
      />
      <Button
        label={t('welcome.signIn')}
        variant="quiet"
        grow={wide}
        onPress={() => go.to('SignIn')}
      />
    </Column>
  )
  const pitch = (
    <Column gap={wide ? 'xl' : 'md'} grow={wide}>
      <Column gap={wide ? 'md' : 'sm'}>
        <Text variant={wide ? 'amount' : 'title'} level={1}>
          {t('welcome.headline')}
        </Text>
        <Text color="secondary">{t('welcome.lead')}</Text>
      </Column>
      <Column gap="none">
        {POINTS.map(({ point, icon }) => (
          <ListRow
            key={point}
            leading={<IconBadge name={icon} />}
            label={t(`welcome.points.${point}.title`)}
            hint={t(`welcome.points.${point}.text`)}
          />
        ))}
      </Column>
      {wide && buttons}
      <Text variant="small" color="secondary">
        {t('welcome.risk')}
      </Text>
    </Column>
  )
  const centred = {
    width: '100%',
    maxWidth: wide ? size.columns : size.column,
    alignSelf: 'center',
    paddingHorizontal: wide ? space.xxl : space.lg,
  } as const

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.section,
        paddingBottom: bottom,
      }}
    >
      <ScrollView
        contentContainerStyle={[
          centred,
          { flexGrow: 1, paddingBottom: space.md },
        ]}
      >
        <Row justify="space-between" wrap style={{ minHeight: wide ? 76 : 56 }}>
          <Brand />
          <LanguageSwitch />
        </Row>
        {wide ? (
          <Row style={{ flexGrow: 1, gap: 2 * space.xxl }}>
            {pitch}
            <Column grow>
              <WelcomePicture height={440} />
            </Column>
          </Row>
        ) : (
          <Column gap="xl">
            {/* The picture takes what the words and the buttons leave. */}
            <WelcomePicture
              height={Math.min(Math.max(height - 630, 110), 260)}
            />
            {pitch}
          </Column>
        )}
      </ScrollView>
      {!wide && (
        <View style={[centred, { paddingVertical: space.md }]}>{buttons}</View>
      )}
    </View>
  )
}
