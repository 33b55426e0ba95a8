import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { accountForm } from '@autoinvest/contract/identity'
import { newForcedPayout } from '@autoinvest/contract/restrictions'
import type { ClientFile } from '@autoinvest/contract/staff-clients'

import { ChoiceChips, Toggle } from '@/components/common/chips'
import { ChoiceField } from '@/components/common/choice-field'
import { TextField } from '@/components/common/text-field'
import { FormDialog } from '@/components/staff/form-dialog'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { staffApi } from '@/lib/api/staff'

interface Props {
  id: string
  onClose: () => void
}

interface PayoutProps extends Props {
  title: string
  goals: ClientFile['goals']
}

/** `id` is the restriction's. */
export function PayoutDialog(props: PayoutProps): ReactElement {
  const { id, title, goals, onClose } = props
  const { t } = useTranslation(['staffCompliance', 'staff'])
  const format = useFormat()
  const form = useZodForm(
    newForcedPayout,
    { goalId: goals[0]?.id, all: false, name: '', iban: '', note: '' },
    { shouldUnregister: true }
  )
  const { control } = form
  return (
    <FormDialog
      title={title}
      message={t('payouts.hint')}
      confirmLabel={t('payouts.confirm')}
      done={t('payouts.done')}
      form={form}
      action={typed =>
        staffApi.post(`/staff/restrictions/${id}/payouts`, typed)
      }
      onClose={onClose}
    >
      {submit => (
        <>
          <ChoiceField
            control={control}
            name="goalId"
            as={ChoiceChips}
            label={t('payouts.goal')}
            options={goals.map(goal => ({
              value: goal.id,
              label: `${goal.name} · ${format.money(goal.valueCzk)}`,
            }))}
          />
          <ChoiceField
            control={control}
            name="all"
            as={Toggle}
            label={t('payouts.howMuch')}
            options={[
              { value: false, label: t('payouts.part') },
              { value: true, label: t('payouts.all') },
            ]}
          />
          {!form.watch('all') && (
            <TextField
              control={control}
              name="amountCzk"
              kind="decimal"
              suffix="Kč"
              label={t('payouts.amount')}
            />
          )}
          <TextField control={control} name="name" label={t('payouts.name')} />
          <TextField control={control} name="iban" label={t('payouts.iban')} />
          <TextField
            control={control}
            name="variableSymbol"
            kind="number"
            label={t('payouts.symbol')}
          />
          <TextField
            control={control}
            name="note"
            label={t('payouts.grounds')}
            hint={t('staff:readBy.staff')}
            onSubmit={submit}
          />
        </>
      )}
    </FormDialog>
  )
}

/** `id` is that of a payout that came back. */
export function RedirectDialog({ id, onClose }: Props): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const form = useZodForm(accountForm, { iban: '' })
  return (
    <FormDialog
      title={t('payouts.redirect')}
      message={t('payouts.redirectHint')}
      confirmLabel={t('payouts.redirect')}
      done={t('payouts.redirected')}
      form={form}
      action={typed =>
        staffApi.post(`/staff/forced-payouts/${id}/account`, typed)
      }
      onClose={onClose}
    >
      {submit => (
        <TextField
          control={form.control}
          name="iban"
          label={t('payouts.iban')}
          onSubmit={submit}
        />
      )}
    </FormDialog>
  )
}
