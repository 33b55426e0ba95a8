import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { amount } from '@autoinvest/contract/common'
import { moneyText } from '@autoinvest/core/money/amounts'
import { spaceThousands } from '@autoinvest/core/money/typed'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Dialog } from '@/components/common/dialog'
import { TextField } from '@/components/common/text-field'
import { useFormat } from '@/hooks/use-format'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { setSalesElsewhere } from '@/lib/api/activity'
import { refreshAll } from '@/lib/queries/client'

interface Props {
  year: number
  amountCzk: string
}

function Entry({
  year,
  amountCzk,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('alerts')
  const { language, decimal } = useFormat()
  // An emptied field means that there were none.
  const typed = z
    .string()
    .transform(
      (text): string | number => spaceThousands(text.trim(), language) || 0
    )
  const form = useZodForm(z.object({ amountCzk: typed.pipe(amount) }), {
    amountCzk: Number(amountCzk) > 0 ? decimal(amountCzk) : '',
  })
  const { submit, busy, refusal } = useSubmit(form, async values => {
    await setSalesElsewhere(year, moneyText(values.amountCzk))
    await refreshAll()
    onClose()
  })
  return (
    <Dialog visible title={t('elsewhere.title', { year })} onClose={onClose}>
      <TextField
        control={form.control}
        name="amountCzk"
        kind="decimal"
        suffix="Kč"
        label={t('elsewhere.label')}
        hint={t('elsewhere.hint')}
        onSubmit={submit}
      />
      {refusal && <Banner tone="danger" message={refusal} />}
      <Button
        label={t('elsewhere.save')}
        needsNetwork
        busy={busy}
        onPress={submit}
      />
    </Dialog>
  )
}

/** Lets her say what she sold at other brokers, which shares the yearly limit. */
export function SalesElsewhere(props: Props): ReactElement {
  const { t } = useTranslation('alerts')
  const format = useFormat()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        label={t(
          Number(props.amountCzk) > 0 ? 'elsewhere.change' : 'elsewhere.add',
          { amount: format.money(props.amountCzk) }
        )}
        icon="edit"
        variant="quiet"
        compact
        onPress={() => setOpen(true)}
      />
      {open && <Entry {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
