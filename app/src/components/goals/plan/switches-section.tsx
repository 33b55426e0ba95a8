import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { ALL_CROWNS } from '@autoinvest/core/advice/crowns'
import {
  BRAKE_FROM_LEVEL,
  suggestsBrake,
} from '@autoinvest/core/advice/recommendation'
import { keptInCrowns } from '@autoinvest/core/portfolio/target'

import { Divider } from '@/components/common/layout'
import { SwitchRow } from '@/components/common/switch-row'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useAdvice } from '@/hooks/data/use-advice'
import { useGoalWords } from '@/hooks/use-goal-words'

import type { PlanProps } from './props'

export function SwitchesSection(props: PlanProps): ReactElement {
  const { t } = useTranslation('goals')
  const { saver } = useAdvice()
  const { choice, recommendation } = props.proposal
  return (
    <Section title={t('switches.title')}>
      <Safeguard
        {...props}
        name="brake"
        isOffered={choice.riskLevel >= BRAKE_FROM_LEVEL}
        isSuggested={!!saver && suggestsBrake(saver, choice.riskLevel)}
      />
      <Divider />
      <Safeguard
        {...props}
        name="landing"
        isOffered={choice.targetDate !== null}
        isSuggested={recommendation.landing}
      />
    </Section>
  )
}

interface SafeguardProps extends PlanProps {
  name: 'brake' | 'landing'
  isOffered: boolean
  isSuggested: boolean
}

function Safeguard({
  name,
  isOffered,
  isSuggested,
  proposal,
  onChange,
}: SafeguardProps): ReactElement {
  const { t } = useTranslation('goals')
  const words = useGoalWords()
  const middleIf = (on: boolean): number =>
    proposal.planIf({ [name]: on }).outlook.middle
  const { crownTenths } = proposal.choice
  const isCovered =
    name === 'landing'
      ? keptInCrowns({ landingSteps: 2, crownTenths }) ===
        keptInCrowns({ landingSteps: 0, crownTenths })
      : crownTenths === ALL_CROWNS

  function effect(): string {
    if (!isOffered) return t(`switches.${name}.unavailable`)
    if (isCovered) return t('switches.covered')
    const amount = words.about(Math.max(0, middleIf(false) - middleIf(true)))
    return t(`switches.${name}.cost`, { amount })
  }

  return (
    <Block>
      <SwitchRow
        label={t(`switches.${name}.name`)}
        icon={name === 'brake' ? 'shield' : 'landing'}
        value={proposal.choice[name]}
        disabled={!isOffered}
        onChange={on => onChange({ [name]: on })}
      />
      <Text variant="small" color="secondary">
        {t(`switches.${name}.text`)} {effect()}
      </Text>
      {isSuggested && !isCovered && (
        <Text variant="small">{t(`switches.${name}.why`)}</Text>
      )}
    </Block>
  )
}

const Block = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  margin-top: -${({ theme }) => theme.space.sm}px;
`
