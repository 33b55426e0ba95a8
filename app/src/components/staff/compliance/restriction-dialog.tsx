import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  BLOCKS,
  CAUSES,
  newRestriction,
} from '@autoinvest/contract/restrictions'

import { ChoiceChips } from '@/components/common/chips'
import { ChoiceField } from '@/components/common/choice-field'
import { TextField } from '@/components/common/text-field'
import { FormDialog } from '@/components/staff/form-dialog'
import { useZodForm } from '@/hooks/use-zod-form'
import { staffApi } from '@/lib/api/staff'

interface Props {
  clientId: string
  onClose: () => void
}

export function RestrictionDialog({ clientId, onClose }: Props): ReactElement {
  const { t } = useTranslation(['staffCompliance', 'staff'])
  const form = useZodForm(
    newRestriction,
    { cause: 'suspicion', blocks: 'withdrawals', amountCzk: '', note: '' },
    { shouldUnregister: true }
  )
  const { control } = form
  const blocks = form.watch('blocks')
  return (
    <FormDialog
      title={t('restrictions.add')}
      message={t('restrictions.addHint')}
      confirmLabel={t('restrictions.confirm')}
      done={t('restrictions.added')}
      form={form}
      action={typed =>
        staffApi.post(`/staff/clients/${clientId}/restrictions`, typed)
      }
      onClose={onClose}
    >
      {submit => (
        <>
          <ChoiceField
            control={control}
            name="cause"
            as={ChoiceChips}
            label={t('restrictions.cause')}
            options={CAUSES.map(value => ({
              value,
              label: t(`restrictions.causes.${value}`),
            }))}
          />
          <ChoiceField
            control={control}
            name="blocks"
            as={ChoiceChips}
            label={t('restrictions.stops')}
            hint={t(`restrictions.effects.${blocks}`)}
            options={BLOCKS.map(value => ({
              value,
              label: t(`restrictions.blocks.${value}`),
            }))}
          />
          {blocks === 'withdrawals' && (
            <TextField
              control={control}
              name="amountCzk"
              kind="decimal"
              suffix="Kč"
              label={t('restrictions.amount')}
              hint={t('restrictions.amountHint')}
            />
          )}
          <TextField
            control={control}
            name="note"
            label={t('restrictions.note')}
            hint={t('staff:readBy.staff')}
            onSubmit={submit}
          />
        </>
      )}
    </FormDialog>
  )
}
