import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import { type Kind, KINDS } from '@autoinvest/core/advice/mix'

import { Icon } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

interface Props {
  label: string
  kind: Kind
  /** Fractions of the goal. */
  before: string
  after: string
  places: number
}

/** A holding's share as a bar, with a mark where it is heading. */
export function ShiftRow({
  label,
  kind,
  before,
  after,
  places,
}: Props): ReactElement {
  const { t } = useTranslation('algorithm')
  const { colors, slices } = useTheme()
  const format = useFormat()
  const [from, to] = [before, after].map(share =>
    format.percent(share, { places })
  )
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={t('shift', { label, from, to })}
    >
      <Row gap="xs">
        <Text grow>{label}</Text>
        <Text color="secondary" style={{ flexShrink: 0 }}>
          {from}
        </Text>
        <Icon name="arrow-right" size={14} color="secondary" />
        <Text variant="strong" style={{ flexShrink: 0 }}>
          {to}
        </Text>
      </Row>
      <View style={{ paddingVertical: 3 }}>
        <ShareBar
          share={Number(before)}
          color={kind === 'cash' ? colors.outline : slices[KINDS.indexOf(kind)]}
        />
        <View
          style={{
            position: 'absolute',
            top: 0,
            bottom: 0,
            left: `${Math.min(Number(after) * 100, 99.5)}%`,
            width: 2,
            borderRadius: 1,
            backgroundColor: colors.text,
          }}
        />
      </View>
    </Column>
  )
}
