import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { IconBadge } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { useGo } from '@/hooks/use-go'
import { useWide } from '@/hooks/use-wide'

const POINTS = [
  { point: 'small', icon: 'piggy-bank' },
  { point: 'spread', icon: 'globe' },
  { point: 'fee', icon: 'wallet' },
] as const

export function WelcomeButtons(): ReactElement {
  const { t } = useTranslation('home')
  const go = useGo()
  const wide = useWide()
  const Stack = wide ? Row : Column
  return (
    <Stack gap="sm">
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
    </Stack>
  )
}

/** What the product promises, and its risk. */
export function WelcomePitch(): ReactElement {
  const { t } = useTranslation('home')
  const wide = useWide()
  return (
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
      {wide && <WelcomeButtons />}
      <Text variant="small" color="secondary">
        {t('welcome.risk')}
      </Text>
    </Column>
  )
}
