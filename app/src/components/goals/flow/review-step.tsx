import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import type { Plan } from '@autoinvest/core/advice/plan'

import { ChangePreview } from '@/components/algorithm/change-preview'
import { Button } from '@/components/common/button'
import { Icon } from '@/components/common/icon'
import { Card, Column, Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import type { Proposal } from '@/hooks/data/use-proposal'
import { useFormat } from '@/hooks/use-format'
import { useGoalFacts } from '@/hooks/use-goal-facts'
import { useGoalWords } from '@/hooks/use-goal-words'
import { wishOf } from '@/lib/utils/goal-draft'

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
  const { choice, plan, stake, planIf } = proposal
  const effectsOf = ({
    parts,
    badYearShare,
    outlook,
  }: Plan): [string, string][] => [
    [
      t(choice.brake ? 'changes.calmShares' : 'glance.shares'),
      format.percent(parts.equity / 100),
    ],
    [t('changes.badYear'), words.about(stake * badYearShare)],
    [t('changes.middle'), words.about(outlook.middle)],
  ]
  const saved = { ...goal, ...wishOf(goal), monthly: choice.monthly }
  const before = [...factsOf(saved), ...effectsOf(planIf(saved))]
  const changes = [...factsOf({ ...choice, name }), ...effectsOf(plan)]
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
        <ChangePreview goalId={goal.id} change={choice} />
      </Section>
    </Page>
  )
}
