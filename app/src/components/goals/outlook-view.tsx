import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Plan } from '@autoinvest/core/advice/plan'
import { fanOf } from '@autoinvest/core/advice/projection'
import { ON_TRACK } from '@autoinvest/core/advice/track'

import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useGoalWords } from '@/hooks/use-goal-words'
import type { ColorName } from '@/lib/theme'

import { FanChart } from './fan-chart'

interface Props {
  plan: Plan
  target: number | null
  /** The plan starts from a goal's value, which is not all paid in. */
  fromValue?: boolean
}

/** What the money may become: the middle outcome, the fan around it, and the chance. */
export function OutlookView({ plan, target, fromValue }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const words = useGoalWords()
  const { outlook, middleToday, chance } = plan

  return (
    <>
      <Column gap="none">
        <Text color="secondary">
          {outlook.month > 0
            ? t('outlook.lead', { time: words.duration(outlook.month) })
            : t('outlook.leadNow')}
        </Text>
        <Text variant="balance" testID="middle-outcome">
          {words.about(outlook.middle)}
        </Text>
        {!!middleToday && (
          <Text variant="small" color="secondary">
            {t('outlook.inTodays', { amount: words.about(middleToday) })}
          </Text>
        )}
      </Column>
      {outlook.month > 0 && (
        <>
          <FanChart
            fan={fanOf(plan.course)}
            target={target}
            endsOn={plan.endsOn}
          />
          <Row align="flex-start" gap="sm" wrap>
            <Key
              label={t(fromValue ? 'outlook.valueAndPaidIn' : 'outlook.paidIn')}
              value={words.crowns(outlook.paidIn)}
            >
              <Dash />
              <Dash />
              <Dash />
            </Key>
            {(['low', 'high'] as const).map(edge => (
              <Key
                key={edge}
                label={t(`outlook.${edge}`)}
                value={words.about(outlook[edge])}
              >
                <Band $edge={edge} />
              </Key>
            ))}
          </Row>
        </>
      )}
      {target && chance !== null && (
        <Chance chance={chance} target={words.crowns(target)} />
      )}
    </>
  )
}

function Key({
  label,
  value,
  children,
}: {
  label: string
  value: string
  children: ReactNode
}): ReactElement {
  return (
    <Entry>
      <Swatch>{children}</Swatch>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant={value.length > 12 ? 'caption' : 'strong'} bold>
        {value}
      </Text>
    </Entry>
  )
}

function Chance({
  chance,
  target,
}: {
  chance: number
  target: string
}): ReactElement {
  const { t } = useTranslation('goals')
  const count = Math.round(chance * 10)
  const extreme = count === 0 ? 'chance.almostNever' : 'chance.almostAlways'
  const ink = chance >= ON_TRACK ? 'gain' : 'warning'
  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        {Array.from({ length: 10 }, (_, index) => (
          <Tenth key={index} $color={index < count ? ink : 'divider'} />
        ))}
      </Row>
      <Text variant="strong" aria-live="polite">
        {count % 10 === 0
          ? t(extreme, { target })
          : t('chance.times', { count, target })}
      </Text>
    </Column>
  )
}

const Entry = styled.View`
  flex-grow: 1;
`

const Swatch = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 3px;
  height: 14px;
`

const Dash = styled.View`
  width: 4px;
  height: 2px;
  background-color: ${({ theme }) => theme.colors.secondary};
`

const Band = styled.View<{ $edge: 'low' | 'high' }>`
  width: 18px;
  height: 8px;
  background-color: ${({ theme }) => theme.colors.accent}29;
  border-color: ${({ theme }) => theme.colors.accent};
  border-top-width: ${({ $edge }) => ($edge === 'high' ? 1.5 : 0)}px;
  border-bottom-width: ${({ $edge }) => ($edge === 'low' ? 1.5 : 0)}px;
`

const Tenth = styled.View<{ $color: ColorName }>`
  flex: 1;
  height: 8px;
  border-radius: ${({ theme }) => theme.radius.bar}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`
