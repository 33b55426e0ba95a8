import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { paymentAmount } from '@autoinvest/contract/payments'
import type { SuggestedSplit } from '@autoinvest/contract/split'
import { monthlyTotal } from '@autoinvest/core/advice/payments'

import { Button } from '@/components/common/button'
import { Dialog } from '@/components/common/dialog'
import { Text } from '@/components/common/text'
import { Input } from '@/components/common/text-field'
import { suggestSplit } from '@/lib/api/split'
import { plansQuery } from '@/lib/queries/payments'

interface Props {
  onSuggested: (suggested: SuggestedSplit) => void
}

/** Asks what she can pay a month, and fills in shares that suit it. */
export function SuggestButton({ onSuggested }: Props): ReactElement {
  const { t } = useTranslation('split')
  const { data: plans = [] } = useQuery(plansQuery(null))
  const [isOpen, setOpen] = useState(false)
  const [own, setOwn] = useState<string>()
  const [error, setError] = useState<string>()
  const { mutate, isPending } = useMutation({
    mutationFn: suggestSplit,
    onSuccess: suggested => {
      setOpen(false)
      onSuggested(suggested)
    },
  })
  const paying = monthlyTotal(
    plans.flatMap(({ nextRunAt, amountCzk, ...plan }) =>
      nextRunAt ? { ...plan, nextOn: nextRunAt, amount: Number(amountCzk) } : []
    )
  )
  const typed = own ?? String(paying || '')

  function suggest(): void {
    const read = paymentAmount.safeParse(typed)
    setError(read.error?.issues[0]?.message)
    if (read.success) mutate(typed)
  }

  return (
    <>
      <Button
        label={t('suggest')}
        variant="link"
        needsNetwork
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('suggestTitle')}
        onClose={() => setOpen(false)}
      >
        <Text color="secondary">{t('suggestHow')}</Text>
        <Input
          label={t('monthly')}
          kind="number"
          suffix="Kč"
          autoFocus
          error={error}
          value={typed}
          onChangeText={setOwn}
          onSubmit={suggest}
        />
        <Button
          label={t('fillIn')}
          needsNetwork
          busy={isPending}
          onPress={suggest}
        />
      </Dialog>
    </>
  )
}
