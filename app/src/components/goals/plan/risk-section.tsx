import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled, { useTheme } from 'styled-components/native'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'

import { CardFigure, ChoiceCard } from './choice-card'
import type { PlanProps } from './props'

export function RiskSection({ proposal, onChange }: PlanProps): ReactElement {
  const { t } = useTranslation('goals')
  const words = useGoalWords()
  const { choice, plan, levels, recommendation, warnings, stake } = proposal
  const level = words.level(recommendation.riskLevel)
  const later = plan.outlook.middle

  return (
    <Section
      title={t('risk.title')}
      hint={t('risk.lead', { amount: words.crowns(stake) })}
    >
      <Row
        gap="sm"
        align="stretch"
        wrap
        role="radiogroup"
        aria-label={t('risk.title')}
      >
        {levels.map(riskLevel => (
          <LevelCard key={riskLevel} {...{ riskLevel, proposal, onChange }} />
        ))}
      </Row>
      {later > 2 * stake && plan.badYearShare > 0 && (
        <Text color="secondary">
          {t('risk.later', {
            amount: words.about(later),
            loss: words.about(later * plan.badYearShare),
          })}
        </Text>
      )}
      <Banner
        icon="check-circle"
        message={t(`risk.reason.${recommendation.riskReason}`, { level })}
      >
        {choice.riskLevel !== recommendation.riskLevel && (
          <Link
            label={t('risk.follow', { level })}
            variant="link"
            compact
            onPress={() => onChange({ riskLevel: recommendation.riskLevel })}
          />
        )}
      </Banner>
      {warnings.map(warning => (
        <Banner
          key={warning}
          tone="warning"
          message={t(`warning.${warning}`)}
        />
      ))}
    </Section>
  )
}

function LevelCard({
  riskLevel,
  proposal,
  onChange,
}: PlanProps & { riskLevel: number }): ReactElement {
  const { t } = useTranslation('goals')
  const { slices } = useTheme()
  const format = useFormat()
  const words = useGoalWords()
  const { parts, outlook, badYearShare, fundsRate, course } = proposal.planIf({
    riskLevel,
  })

  return (
    <ChoiceCard
      name={words.level(riskLevel)}
      chosen={riskLevel === proposal.choice.riskLevel}
      advised={riskLevel === proposal.recommendation.riskLevel}
      onPress={() => onChange({ riskLevel })}
    >
      <Column gap="xs">
        <ShareBar share={parts.equity / 100} color={slices[0]} />
        <Text variant="caption" color="secondary">
          {t('risk.shares', { share: format.percent(parts.equity / 100) })}
        </Text>
      </Column>
      <CardFigure
        label={t('risk.badYear')}
        value={words.about(proposal.stake * badYearShare)}
        isLoss
      />
      {outlook.paidIn > 0 && (
        <CardFigure
          label={t('risk.middle')}
          value={words.about(outlook.middle)}
        />
      )}
      <CardFigure
        label={t('risk.cost')}
        value={format.percent(
          (course.feeRate + fundsRate) * (1 - parts.cash / 100)
        )}
      />
    </ChoiceCard>
  )
}

const Link = styled(Button)`
  margin-vertical: -6px;
`
