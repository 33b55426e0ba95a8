import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import styled from 'styled-components/native'

import { Column } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { haptics } from '@/lib/device/haptics'

interface Props {
  name: string
  chosen: boolean
  advised: boolean
  onPress: () => void
  children: ReactNode
}

/** One of a few mixes that stand side by side in a radio group. */
export function ChoiceCard({
  name,
  chosen,
  advised,
  onPress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { fontScale } = useWindowDimensions()
  return (
    <Box
      role="radio"
      aria-checked={chosen}
      onPress={() => {
        haptics.tick()
        onPress()
      }}
      $chosen={chosen}
      style={{ flexBasis: 88 * fontScale }}
    >
      <Name>
        <Text variant="strong">{name}</Text>
        {advised && (
          <Text variant="caption" color="accent" bold>
            {t('risk.recommended')}
          </Text>
        )}
      </Name>
      {children}
    </Box>
  )
}

export function CardFigure({
  label,
  value,
  isLoss,
}: {
  label: string
  value: string
  isLoss?: boolean
}): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text
        variant={value.length > 10 ? 'label' : 'strong'}
        color={isLoss ? 'loss' : 'text'}
      >
        {value}
      </Text>
    </Column>
  )
}

const Box = styled(Tappable)<{ $chosen: boolean }>`
  flex-grow: 1;
  gap: ${({ theme }) => theme.space.md}px;
  padding: 10px;
  border-width: 1.5px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'accent' : 'divider']};
  background-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'accentTint' : 'card']};
`

const Name = styled.View`
  flex-grow: 1;
`
