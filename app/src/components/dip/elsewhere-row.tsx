import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { deductedElsewhere, type Dip } from '@autoinvest/contract/dip'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'

import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { ListRow } from '@/components/common/rows'
import { TextField } from '@/components/common/text-field'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { saveDeductedElsewhere } from '@/lib/api/dip'
import { refreshAll } from '@/lib/queries/client'
import { typed } from '@/lib/utils/goal-draft'

export function ElsewhereRow({ dip }: { dip: Dip }): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <ListRow
        label={t('elsewhere.label')}
        value={format.money(dip.elsewhereCzk)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ElsewhereDialog dip={dip} onClose={() => setOpen(false)} />}
    </>
  )
}

function ElsewhereDialog({
  dip,
  onClose,
}: {
  dip: Dip
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const { control, handleSubmit } = useZodForm(deductedElsewhere, {
    amountCzk: typed(dip.elsewhereCzk) || '0',
  })
  const save = useMutation({
    mutationFn: (amount: Money) =>
      saveDeductedElsewhere(dip.year, moneyText(amount)),
    onSuccess: () => refreshAll().then(onClose),
  })
  const submit = handleSubmit(({ amountCzk }) => save.mutate(amountCzk))
  return (
    <ConfirmDialog
      visible
      title={t('elsewhere.label')}
      message={t('elsewhere.why', { limit: format.money(dip.ownLimitCzk) })}
      confirmLabel={t('elsewhere.save')}
      busy={save.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amountCzk"
        label={t('elsewhere.field')}
        kind="decimal"
        suffix="Kč"
        onSubmit={submit}
      />
    </ConfirmDialog>
  )
}
