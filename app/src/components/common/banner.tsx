import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import { useOnline } from '@/hooks/use-online'
import { type Tone, TONES } from '@/lib/theme'

import { Icon, type IconName } from './icon'
import { Column, Row } from './layout'
import { Text } from './text'

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'warning',
}

interface Props {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  /** A compact button under the message. */
  children?: ReactNode
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  children,
}: Props): ReactElement {
  const { colors, radius, space } = useTheme()
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      style={{
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors[TONES[tone].ground],
      }}
    >
      <Icon name={icon} size={20} color={TONES[tone].ink} />
      <Column gap="xs" grow>
        {title && <Text variant="strong">{title}</Text>}
        <Text variant="small" style={{ lineHeight: 20 }}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  )
}

/** Says why buttons marked `needsNetwork` are off. Online, it draws nothing. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  return useOnline() ? null : (
    <Banner tone="neutral" icon="offline" message={t('offline')} />
  )
}
