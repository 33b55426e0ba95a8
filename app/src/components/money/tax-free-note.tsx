import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WithdrawalPreview } from '@autoinvest/contract/algorithm'
import type { Goal } from '@autoinvest/contract/goals'

import { Banner } from '@/components/common/banner'
import { useFormat } from '@/hooks/use-format'
import { withdrawalPreviewQuery } from '@/lib/queries/algorithm'

/** The tax-free amount for under the keypad. Empty while all of the goal is. */
export function useTaxFreeHint(goal: Goal): string {
  const { t } = useTranslation('alerts')
  const format = useFormat()
  const { data } = useQuery({
    ...withdrawalPreviewQuery({ goalId: goal.id, all: true }),
    enabled: Number(goal.availableCzk) > 0,
  })
  return data?.allTaxFreeFrom
    ? t('tax.short', { amount: format.money(data.taxFreeCzk) })
    : ''
}

export function TaxFreeNote({
  taxFreeCzk,
  allTaxFreeFrom,
}: WithdrawalPreview): ReactElement {
  const { t } = useTranslation('alerts')
  const format = useFormat()
  if (allTaxFreeFrom === null)
    return <Banner tone="neutral" icon="percent" message={t('tax.allFree')} />
  const sentence = t(Number(taxFreeCzk) > 0 ? 'tax.partFree' : 'tax.noneFree', {
    amount: format.money(taxFreeCzk),
    day: format.day(allTaxFreeFrom),
  })
  return (
    <Banner
      tone="neutral"
      icon="percent"
      message={`${sentence} ${t('tax.assuming')}`}
    />
  )
}
