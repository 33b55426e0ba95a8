import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled, { useTheme } from 'styled-components/native'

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
        <Figure color="secondary">{from}</Figure>
        <Icon name="arrow-right" size={14} color="secondary" />
        <Figure variant="strong">{to}</Figure>
      </Row>
      <Track>
        <ShareBar
          share={Number(before)}
          color={kind === 'cash' ? colors.outline : slices[KINDS.indexOf(kind)]}
        />
        <Mark style={{ left: `${Math.min(Number(after) * 100, 99.5)}%` }} />
      </Track>
    </Column>
  )
}

const Figure = styled(Text)`
  flex-shrink: 0;
`

const Track = styled.View`
  padding: 3px 0;
`

const Mark = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  width: 2px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.text};
`
