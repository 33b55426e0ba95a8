import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { ShareBar } from '@/components/common/share-bar'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'
import { haptics } from '@/lib/device/haptics'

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
      {later > 2 * stake && (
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
  const { fontScale } = useWindowDimensions()
  const format = useFormat()
  const words = useGoalWords()
  const { parts, outlook, badYearShare, fundsRate, course } = proposal.planIf({
    riskLevel,
  })
  const chosen = riskLevel === proposal.choice.riskLevel
  const advised = riskLevel === proposal.recommendation.riskLevel

  return (
    <LevelBox
      role="radio"
      aria-checked={chosen}
      onPress={() => {
        haptics.tick()
        onChange({ riskLevel })
      }}
      $chosen={chosen}
      style={{ flexBasis: 88 * fontScale }}
    >
      <Name>
        <Text variant="strong">{words.level(riskLevel)}</Text>
        {advised && (
          <Text variant="caption" color="accent" bold>
            {t('risk.recommended')}
          </Text>
        )}
      </Name>
      <Column gap="xs">
        <ShareBar share={parts.equity / 100} color={slices[0]} />
        <Text variant="caption" color="secondary">
          {t('risk.shares', { share: format.percent(parts.equity / 100) })}
        </Text>
      </Column>
      <Figure
        label={t('risk.badYear')}
        value={words.about(proposal.stake * badYearShare)}
        isLoss
      />
      {outlook.paidIn > 0 && (
        <Figure label={t('risk.middle')} value={words.about(outlook.middle)} />
      )}
      <Figure
        label={t('risk.cost')}
        value={format.percent(course.feeRate + fundsRate)}
      />
    </LevelBox>
  )
}

function Figure({
  label,
  value,
  isLoss,
}: {
  label: string
  value: string
  isLoss?: boolean
}): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text
        variant={value.length > 10 ? 'label' : 'strong'}
        color={isLoss ? 'loss' : 'text'}
      >
        {value}
      </Text>
    </Column>
  )
}

const Link = styled(Button)`
  margin-vertical: -6px;
`

const LevelBox = styled(Tappable)<{ $chosen: boolean }>`
  flex-grow: 1;
  gap: ${({ theme }) => theme.space.md}px;
  padding: 10px;
  border-width: 1.5px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'accent' : 'divider']};
  background-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'accentTint' : 'card']};
`

const Name = styled.View`
  flex-grow: 1;
`
