import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Dip } from '@autoinvest/contract/dip'

import { Column, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

interface Props {
  label: string
  usedCzk: string
  limitCzk: string
  note: string
}

/** How much of a yearly limit is used. */
export function Meter({ label, usedCzk, limitCzk, note }: Props): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Text color="secondary">{label}</Text>
        <Text variant="strong">
          {t('meter.of', {
            used: format.money(usedCzk),
            limit: format.money(limitCzk),
          })}
        </Text>
      </Row>
      <ShareBar share={Math.min(1, Number(usedCzk) / Number(limitCzk) || 0)} />
      <Text variant="small" color="secondary">
        {note}
      </Text>
    </Column>
  )
}

export function DeductionMeter({ dip }: { dip: Dip }): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const saved = t('meter.worth', { amount: format.money(dip.worthCzk) })
  const room =
    Number(dip.roomCzk) > 0
      ? t('meter.room', { amount: format.money(dip.roomCzk) })
      : t('meter.full')
  return (
    <Meter
      label={t('meter.deduction', { year: dip.year })}
      usedCzk={dip.deductibleCzk}
      limitCzk={dip.allowanceCzk}
      note={Number(dip.worthCzk) > 0 ? `${saved} ${room}` : room}
    />
  )
}

export function UnlockRow({ dip }: { dip: Dip }): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  return (
    <DetailRow
      label={t('unlocks')}
      value={dip.unlocksOn ? format.day(dip.unlocksOn) : t('unlocksUnknown')}
    />
  )
}
