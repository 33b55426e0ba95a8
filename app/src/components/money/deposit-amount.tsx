import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { MIN_PAYMENT } from '@autoinvest/contract/common'
import { paymentAmount } from '@autoinvest/contract/payments'
import { crowns, parseShare, WHOLE } from '@autoinvest/core/money/amounts'
import { divideRounded } from '@autoinvest/core/money/decimal'
import { readTypedMoney } from '@autoinvest/core/money/typed'

import { AmountEntry } from '@/components/common/amount-entry'
import { Chip } from '@/components/common/chips'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { paymentOptionsQuery } from '@/lib/queries/payments'
import { typedAmount } from '@/lib/utils/keypad'

import { ComingFee } from './coming-fee'

const USUAL = [500, 1000, 5000]

interface Props {
  label: string
  value: string
  onChange: (text: string) => void
  onSubmit: () => unknown
  compact?: boolean
}

/** The amount of a payment or a plan, with what it will cost. */
export function DepositAmount(entry: Props): ReactElement {
  const { t } = useTranslation('money')
  const format = useFormat()
  const { annualFeeRate } = useSuspenseQuery(paymentOptionsQuery).data
  const { data: amount, error } = paymentAmount.safeParse(entry.value)
  // Every amount is too low while it is being typed, so that is only a hint.
  const typed = readTypedMoney(entry.value || '0')
  const low = typed !== null && typed < MIN_PAYMENT
  const rate = format.rate(annualFeeRate)
  const fee = amount && divideRounded(amount * parseShare(annualFeeRate), WHOLE)

  return (
    <>
      <AmountEntry
        {...entry}
        hint={low ? t('minimum') : undefined}
        error={low ? undefined : error?.issues[0]?.message}
      >
        <UsualAmounts>
          {USUAL.map(usual => (
            <Chip
              key={usual}
              label={format.money(crowns(usual))}
              selected={crowns(usual) === amount}
              onPress={() => entry.onChange(typedAmount(String(usual)))}
            />
          ))}
        </UsualAmounts>
      </AmountEntry>
      <Text variant="small" color="secondary" align="center">
        {fee
          ? t('costOfAmount', { rate, fee: format.money(fee) })
          : t('cost', { rate })}
      </Text>
      <ComingFee />
    </>
  )
}

const UsualAmounts = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  column-gap: ${({ theme }) => theme.space.sm}px;
`
