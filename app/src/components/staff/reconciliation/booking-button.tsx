import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  BookingWay,
  Difference,
} from '@autoinvest/contract/reconciliation'

import { DetailRow } from '@/components/common/rows'
import { Input } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { useFormat } from '@/hooks/use-format'
import { bookDifference } from '@/lib/api/reconciliation'

interface Props {
  difference: Difference
  way: BookingWay
}

const FIELDS = ['variableSymbol', 'amountCzk'] as const

export function BookingButton({ difference, way }: Props): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  const format = useFormat()
  const [typed, setTyped] = useState(way.asks)
  const { id, title, cause, amountCzk } = difference
  return (
    <ActionButton
      does="difference.booked"
      label={way.label[format.language]}
      title={title[format.language]}
      message={cause[format.language]}
      done={t('booking.done')}
      reason
      unsaved={FIELDS.some(name => typed[name] !== way.asks[name])}
      action={reason =>
        bookDifference({ differenceId: id, way: way.id, reason, ...typed })
      }
    >
      {amountCzk !== null && (
        <DetailRow
          strong
          label={t('differences.size')}
          value={format.money(amountCzk, { places: 'exact' })}
        />
      )}
      {FIELDS.filter(name => name in way.asks).map(name => (
        <Input
          key={name}
          label={t(`booking.${name}`)}
          inputMode={name === 'amountCzk' ? 'decimal' : 'numeric'}
          value={typed[name]}
          onChangeText={text => setTyped({ ...typed, [name]: text })}
        />
      ))}
    </ActionButton>
  )
}
