import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { Icon } from '@/components/common/icon'
import { Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import type { Proposal } from '@/hooks/data/use-proposal'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'

import { firstYearCost } from './cost-section'

const TOPICS = ['shares', 'badYear', 'cost'] as const
export type Topic = (typeof TOPICS)[number]

interface Props {
  proposal: Proposal
  onOpen: (topic: Topic) => void
}

/** Stands by the Save button, so that nobody saves without seeing the risk and the cost. */
export function Glance({
  proposal: { plan, warnings, bearableFall },
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const words = useGoalWords()
  const isWarned = warnings.length > 0 || plan.badYearShare > bearableFall
  const figures = {
    shares: format.percent(plan.parts.equity / 100),
    badYear: format.percent(-plan.badYearShare, { places: 0 }),
    cost: words.crowns(firstYearCost(plan)),
  }
  return (
    <Row gap="xs" align="stretch">
      {TOPICS.map(topic => (
        <Figure key={topic} feedback="highlight" onPress={() => onOpen(topic)}>
          <Text variant="caption" color="secondary" align="center">
            {t(`glance.${topic}`)}
          </Text>
          <Row gap="xs" justify="center" wrap>
            {topic === 'badYear' && isWarned && (
              <Icon name="warning" size={15} color="warning" bold />
            )}
            <Text variant="strong">{figures[topic]}</Text>
            <Icon name="chevron-down" size={14} color="accent" bold />
          </Row>
        </Figure>
      ))}
    </Row>
  )
}

const Figure = styled(Tappable)`
  flex: 1;
  min-height: ${({ theme }) => theme.size.touch}px;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
`
