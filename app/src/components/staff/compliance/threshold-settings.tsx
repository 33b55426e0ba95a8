import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type Thresholds,
  thresholdsForm,
} from '@autoinvest/contract/compliance-alerts'

import { Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { TextField } from '@/components/common/text-field'
import { DialogButton } from '@/components/staff/dialog-button'
import { FormDialog } from '@/components/staff/form-dialog'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { staffApi } from '@/lib/api/staff'

const PATH = '/staff/settings/alert-thresholds'
const SPANS = ['withinDays', 'newAccountDays'] as const

interface DialogProps {
  saved: Thresholds
  onClose: () => void
}

function ThresholdDialog({ saved, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const form = useZodForm(thresholdsForm, {
    ...saved,
    largeSumCzk: Number(saved.largeSumCzk),
  })
  return (
    <FormDialog
      title={t('thresholds.title')}
      message={t('thresholds.changeHint')}
      confirmLabel={t('thresholds.save')}
      done={t('thresholds.saved')}
      form={form}
      action={typed => staffApi.put(PATH, typed)}
      onClose={onClose}
    >
      {submit =>
        (['largeSumCzk', ...SPANS] as const).map(name => (
          <TextField
            key={name}
            control={form.control}
            name={name}
            kind="number"
            suffix={name === 'largeSumCzk' ? 'Kč' : undefined}
            label={t(`thresholds.${name}`)}
            onSubmit={submit}
          />
        ))
      }
    </FormDialog>
  )
}

export function ThresholdSettings(): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  const { data } = useSuspenseQuery({
    queryKey: ['staff', 'thresholds'],
    queryFn: () => staffApi.get(PATH),
  })
  return (
    <Section title={t('thresholds.title')} gap="none">
      <DetailRow
        label={t('thresholds.largeSumCzk')}
        value={format.money(data.largeSumCzk)}
      />
      {SPANS.map(name => (
        <DetailRow
          key={name}
          label={t(`thresholds.${name}`)}
          value={data[name]}
        />
      ))}
      <Row>
        <DialogButton label={t('thresholds.change')} does="thresholds.change">
          {close => <ThresholdDialog saved={data} onClose={close} />}
        </DialogButton>
      </Row>
    </Section>
  )
}
