import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useTheme } from 'styled-components/native'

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
          <Button
            label={t('risk.follow', { level })}
            variant="link"
            compact
            style={{ marginLeft: -8, marginVertical: -6 }}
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
  const { colors, radius, slices, space } = useTheme()
  const { fontScale } = useWindowDimensions()
  const format = useFormat()
  const words = useGoalWords()
  const { parts, outlook, badYearShare, fundsRate, course } = proposal.planIf({
    riskLevel,
  })
  const chosen = riskLevel === proposal.choice.riskLevel
  const advised = riskLevel === proposal.recommendation.riskLevel

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={() => {
        haptics.tick()
        onChange({ riskLevel })
      }}
      style={{
        flexGrow: 1,
        flexBasis: 88 * fontScale,
        gap: space.md,
        padding: space.sm + 2,
        borderWidth: 1.5,
        borderRadius: radius.card,
        borderColor: chosen ? colors.accent : colors.divider,
        backgroundColor: chosen ? colors.accentTint : colors.card,
      }}
    >
      <Column gap="none" style={{ flexGrow: 1 }}>
        <Text variant="strong">{words.level(riskLevel)}</Text>
        {advised && (
          <Text variant="caption" color="accent" bold>
            {t('risk.recommended')}
          </Text>
        )}
      </Column>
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
    </Tappable>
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
