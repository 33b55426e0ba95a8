import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import { dateHasCome } from '@autoinvest/core/advice/goal'
import { tenthsText } from '@autoinvest/core/advice/mix'
import { planOf } from '@autoinvest/core/advice/plan'

import { ChangePreview } from '@/components/algorithm/change-preview'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Icon } from '@/components/common/icon'
import { Card, Column, Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useAdvice } from '@/hooks/data/use-advice'
import type { Choice, Proposal } from '@/hooks/data/use-proposal'
import { useFormat } from '@/hooks/use-format'
import { useGoalFacts } from '@/hooks/use-goal-facts'
import { useGoalWords } from '@/hooks/use-goal-words'
import { goalQuery } from '@/lib/queries/goals'
import { monthlyInMind, plannedOf, wishOf } from '@/lib/utils/goal-draft'

import { StepHeading } from '../step-heading'
import type { Saving } from './props'
import { SaveTrouble } from './save-trouble'

interface Props {
  title: string
  saving: Saving
  goal: Goal
  name: string
  proposal: Proposal
}

/** Before and after, and what the next run would trade. */
export function ReviewStep({
  title,
  goal,
  name,
  proposal,
  saving,
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const words = useGoalWords()
  const factsOf = useGoalFacts()
  const { terms, modelFor } = useAdvice()
  const { choice } = proposal
  // "Before" must be the goal as it is now, whatever was changed elsewhere.
  useQuery({ ...goalQuery(goal.id), refetchOnMount: 'always' })

  /** As the goal's page tells it, which counts only real payments. */
  function linesOf(chosen: Choice & { name: string }): [string, string][] {
    const { parts, badYearShare, outlook } = planOf(
      { ...chosen, monthly: 0 },
      modelFor(chosen),
      terms
    )
    const planned = plannedOf(goal, chosen.monthly)
    const none = t('summary.none')
    const hasOutlook = outlook.paidIn > 0 && !dateHasCome(chosen, terms.today)
    const middle = t('changes.inTime', {
      amount: words.about(outlook.middle),
      time: words.duration(outlook.month),
    })
    return [
      ...factsOf(chosen),
      [t('summary.plannedMonthly'), planned ? words.crowns(planned) : none],
      [
        t(choice.brake ? 'changes.calmShares' : 'glance.shares'),
        format.percent(parts.equity / 100),
      ],
      [t('changes.badYear'), words.about(chosen.initial * badYearShare)],
      [t('changes.middle'), hasOutlook ? middle : '–'],
    ]
  }
  const before = linesOf({
    ...goal,
    ...wishOf(goal),
    monthly: monthlyInMind(goal),
  })
  const changes = linesOf({ ...choice, name })
    .map(([label, after], index) => ({ label, after, was: before[index]![1] }))
    .filter(({ was, after }) => was !== after)

  return (
    <Page
      title={title}
      plain
      footer={
        <>
          <SaveTrouble error={saving.error} />
          <Button
            label={t('flow.saveChanges')}
            needsNetwork
            disabled={changes.length === 0}
            busy={saving.busy}
            onPress={saving.onSave}
          />
        </>
      }
    >
      <Section gap="xl">
        <StepHeading title={t('changes.title')} />
        <Card>
          {changes.length === 0 && (
            <Text color="secondary">{t('changes.none')}</Text>
          )}
          {changes.map(({ label, was, after }) => (
            <Column
              key={label}
              gap="none"
              accessible
              role="group"
              aria-label={t('changes.fromTo', { label, was, after })}
            >
              <Text variant="small" color="secondary">
                {label}
              </Text>
              <Row gap="sm" wrap>
                <Text color="secondary">{was}</Text>
                <Icon name="arrow-right" size={16} color="secondary" />
                <Text variant="strong">{after}</Text>
              </Row>
            </Column>
          ))}
        </Card>
        {plannedOf(goal, choice.monthly) !== null && (
          <Banner icon="repeat" message={t('changes.plannedNote')} />
        )}
        <ChangePreview
          goalId={goal.id}
          change={{ ...choice, crownShare: tenthsText(choice.crownTenths) }}
        />
      </Section>
    </Page>
  )
}
