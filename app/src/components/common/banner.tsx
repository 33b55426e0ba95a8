import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { radius, space } from '@autoinvest/contract/tokens'

import { useOnline } from '@/hooks/use-online'
import { paint, type Tone, TONES } from '@/lib/theme'

import { Icon, type IconName } from './icon'
import { Column } from './layout'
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
  return (
    <Box role={tone === 'danger' ? 'alert' : 'status'} $tone={tone}>
      <Icon name={icon} size={20} color={TONES[tone].ink} />
      <Column gap="xs" grow>
        {title && <Text variant="strong">{title}</Text>}
        <Message variant="small">{message}</Message>
        {children}
      </Column>
    </Box>
  )
}

/** Says why buttons marked `needsNetwork` are off. Online, it draws nothing. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  return useOnline() ? null : (
    <Banner tone="neutral" icon="offline" message={t('offline')} />
  )
}

const Box = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-items: flex-start;
  gap: ${space.md}px;
  padding: ${space.md}px;
  border-radius: ${radius.card}px;
  background-color: ${({ $tone }) => paint(TONES[$tone].ground)};
`

const Message = styled(Text)`
  line-height: 20px;
`
