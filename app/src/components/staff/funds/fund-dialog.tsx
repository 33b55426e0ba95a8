import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { fundDetails, type StaffFund } from '@autoinvest/contract/staff-market'

import { SwitchRow } from '@/components/common/switch-row'
import { TextField } from '@/components/common/text-field'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { editFund } from '@/lib/api/staff-market'

import { FormDialog } from '@/components/staff/form-dialog'
import { percentToType } from '@/lib/utils/typed-percent'

interface Props {
  fund: StaffFund
  onClose: () => void
}

export function FundDialog({ fund, onClose }: Props): ReactElement {
  const { t } = useTranslation(['staffAlgorithm', 'common'])
  const format = useFormat()
  const { name, ticker, exposure, sustainable } = fund
  const before = {
    name,
    ticker,
    exposure,
    sustainable,
    terPercent: percentToType(fund.ter, format.language),
  }
  const form = useZodForm(fundDetails, before)
  // Only what was changed, so that a colleague's edit of another field stands.
  const changedIn = (typed: typeof before): Partial<typeof before> =>
    Object.fromEntries(
      Object.entries(typed).filter(
        ([field, value]) => value !== before[field as keyof typeof before]
      )
    )

  return (
    <FormDialog
      title={t('funds.editTitle', { isin: fund.isin })}
      message={t('funds.editMessage')}
      confirmLabel={t('common:save')}
      done={t('funds.saved')}
      form={form}
      action={typed => editFund(fund.isin, changedIn(typed))}
      onClose={onClose}
    >
      {submit => {
        const field = { control: form.control, onSubmit: submit }
        return (
          <>
            <TextField {...field} name="name" label={t('funds.name')} />
            <TextField {...field} name="ticker" label={t('funds.ticker')} />
            <TextField
              {...field}
              name="terPercent"
              label={t('funds.ter')}
              kind="decimal"
              suffix="%"
            />
            <TextField
              {...field}
              name="exposure"
              label={t('funds.exposure')}
              hint={t('funds.exposureHint')}
            />
            <Controller
              control={form.control}
              name="sustainable"
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  label={t('funds.sustainable')}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </>
        )
      }}
    </FormDialog>
  )
}
