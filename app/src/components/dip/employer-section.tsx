import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Dip } from '@autoinvest/contract/dip'
import { DIP_PAPERS } from '@autoinvest/contract/dip-words'
import type { Goal } from '@autoinvest/contract/goals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { ChoiceRows } from '@/components/common/choices'
import { CopyRow } from '@/components/common/copy-row'
import { Column } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { pickEmployerGoal } from '@/lib/api/dip'
import { refreshAll } from '@/lib/queries/client'

import { Meter } from './meter'

interface Props {
  dip: Dip
  /** The contract's open goals. */
  goals: Goal[]
}

export function EmployerSection({ dip, goals }: Props): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const go = useGo()
  const pick = useMutation({
    mutationFn: pickEmployerGoal,
    onSettled: () => refreshAll(),
  })
  const isOver = Number(dip.employerCzk) > Number(dip.employerLimitCzk)
  return (
    <Section title={t('employer.title')}>
      <Meter
        label={t('employer.meter', { year: dip.year })}
        usedCzk={dip.employerCzk}
        limitCzk={dip.employerLimitCzk}
        note={t(isOver ? 'employer.over' : 'employer.note')}
      />
      {dip.employerSymbol ? (
        <>
          <Column gap="none">
            <CopyRow label={t('employer.account')} value={dip.accountNumber} />
            <CopyRow label={t('employer.symbol')} value={dip.employerSymbol} />
          </Column>
          <Button
            label={DIP_PAPERS.employer[format.language]}
            icon="document"
            variant="quiet"
            needsNetwork
            onPress={() => go.to('DipFile', { id: 'employer' })}
          />
        </>
      ) : (
        <Banner
          message={t(goals.length > 0 ? 'employer.notYet' : 'employer.noGoal')}
        />
      )}
      {goals.length > 1 && (
        <Column gap="xs">
          <Text variant="label" color="secondary">
            {t('employer.goal')}
          </Text>
          <ChoiceRows
            label={t('employer.goal')}
            options={goals.map(({ id, name }) => ({ value: id, label: name }))}
            value={pick.isPending ? pick.variables : dip.employerGoalId}
            onChange={goalId => pick.mutate(goalId)}
          />
        </Column>
      )}
    </Section>
  )
}
