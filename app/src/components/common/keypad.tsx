import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { useFormat } from '@/hooks/use-format'
import { haptics } from '@/lib/device/haptics'
import { type AmountKey, pressKey } from '@/lib/utils/keypad'

import { Icon } from './icon'
import { Row } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

const KEYS: AmountKey[] = [
  ...(['1', '2', '3', '4', '5', '6', '7', '8', '9'] as const),
  ...(['point', '0', 'delete'] as const),
]
const TALLEST_KEY = 68

export interface KeypadProps {
  /** The text as typed. Read it with `readTypedMoney`. */
  value: string
  onChange: (text: string) => void
  /** Offers a decimal point, for haléře. */
  decimals?: boolean
  /** Keeps the keys low, when something above them takes room. */
  compact?: boolean
}

export function Keypad({
  value,
  onChange,
  decimals,
  compact,
}: KeypadProps): ReactElement {
  const { t } = useTranslation()
  const { size } = useTheme()
  const { height } = useWindowDimensions()
  const point = useFormat().language === 'cs' ? ',' : '.'
  // Tall phones get larger keys, which also brings them nearer the thumb.
  const minHeight = compact
    ? size.touch
    : Math.min(Math.max(height / 13, size.touch), TALLEST_KEY)
  const names: Partial<Record<AmountKey, string>> = {
    point: t('form.decimalPoint'),
    delete: t('form.deleteDigit'),
  }

  return (
    <Row gap="none" wrap>
      {KEYS.map(key =>
        key === 'point' && !decimals ? (
          <NoKey key={key} />
        ) : (
          <Key
            key={key}
            aria-label={names[key]}
            feedback="highlight"
            tabIndex={-1}
            style={{ minHeight }}
            onPress={() => {
              haptics.tick()
              onChange(pressKey(value, key, point))
            }}
          >
            {key === 'delete' ? (
              <Icon name="backspace" size={24} />
            ) : (
              <Text variant="title" bold>
                {key === 'point' ? point : key}
              </Text>
            )}
          </Key>
        )
      )}
    </Row>
  )
}

const Key = styled(Tappable)`
  width: 33.3%;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.card}px;
`

const NoKey = styled.View`
  width: 33.3%;
`
