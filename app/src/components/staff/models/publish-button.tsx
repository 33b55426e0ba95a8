import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ModelDraft, ModelSlot } from '@autoinvest/contract/staff-market'
import { pragueDay } from '@autoinvest/core/calendar/prague'

import { Banner } from '@/components/common/banner'
import { DateField } from '@/components/common/date-field'
import { ActionButton } from '@/components/staff/action-button'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import type { Outcome } from '@/hooks/use-staff-action'
import { publishModel } from '@/lib/api/staff-market'
import { healthQuery } from '@/lib/queries/staff'

interface Props {
  name: string
  draft: ModelDraft
  versions: ModelSlot['versions']
  /** What the dry run found. */
  affected: string
}

export function PublishButton({
  name,
  draft,
  versions,
  affected,
}: Props): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const { finish } = useConsole()
  const now = useQuery(healthQuery).data?.now
  const [validFrom, setValidFrom] = useState('')
  const calledOff = versions.filter(
    model =>
      now &&
      !model.calledOff &&
      model.validFrom > pragueDay(new Date(now)) &&
      model.validFrom >= validFrom
  )

  async function publish(): Promise<Outcome> {
    const { added } = await publishModel({
      ...draft,
      replaces: versions[0]?.version ?? 0,
      validFrom: validFrom || undefined,
      callsOffScheduled: calledOff.length > 0,
    })
    finish()
    return { done: t(added ? 'publish.done' : 'publish.unchanged') }
  }

  return (
    <ActionButton
      does="model.publish"
      label={t('publish.label')}
      variant="primary"
      title={t('publish.title', { name })}
      message={t('publish.message', { affected })}
      done={t('publish.done')}
      action={publish}
    >
      <DateField
        label={t('models.validFrom')}
        hint={t('publish.validFromHint')}
        value={validFrom}
        onChange={setValidFrom}
      />
      {calledOff.map(({ version, validFrom: day }) => (
        <Banner
          key={version}
          tone="warning"
          message={t('publish.callsOff', { version, day: format.day(day) })}
        />
      ))}
    </ActionButton>
  )
}
