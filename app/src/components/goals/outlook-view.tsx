import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import type { Plan } from '@autoinvest/core/advice/plan'
import { fanOf } from '@autoinvest/core/advice/projection'
import { ON_TRACK } from '@autoinvest/core/advice/track'
import type { Day } from '@autoinvest/core/calendar/days'

import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useGoalWords } from '@/hooks/use-goal-words'

import { FanChart } from './fan-chart'

interface Props {
  plan: Plan
  target: number | null
  today: Day
  /** The plan starts from a goal's value, which is not all paid in. */
  fromValue?: boolean
}

/** What the money may become: the middle outcome, the fan around it, and the chance. */
export function OutlookView({
  plan,
  target,
  today,
  fromValue,
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { colors } = useTheme()
  const words = useGoalWords()
  const { outlook, chance } = plan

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
      </Column>
      {outlook.month > 0 && (
        <>
          <FanChart fan={fanOf(plan.course)} target={target} today={today} />
          <Row align="flex-start" gap="sm">
            <Key
              label={t(fromValue ? 'outlook.valueAndPaidIn' : 'outlook.paidIn')}
              value={words.crowns(outlook.paidIn)}
            >
              <Row gap="none" style={{ gap: 3 }}>
                {[0, 1, 2].map(dash => (
                  <View
                    key={dash}
                    style={{
                      width: 4,
                      height: 2,
                      backgroundColor: colors.secondary,
                    }}
                  />
                ))}
              </Row>
            </Key>
            {(['low', 'high'] as const).map(edge => (
              <Key
                key={edge}
                label={t(`outlook.${edge}`)}
                value={words.about(outlook[edge])}
              >
                <View
                  style={{
                    width: 18,
                    height: 8,
                    backgroundColor: `${colors.accent}29`,
                    borderColor: colors.accent,
                    [edge === 'low' ? 'borderBottomWidth' : 'borderTopWidth']:
                      1.5,
                  }}
                />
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
    <Column gap="none" grow>
      <Row style={{ height: 14 }}>{children}</Row>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant={value.length > 12 ? 'caption' : 'strong'} bold>
        {value}
      </Text>
    </Column>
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
  const { colors, radius } = useTheme()
  const count = Math.round(chance * 10)
  const extreme = count === 0 ? 'chance.almostNever' : 'chance.almostAlways'
  const ink = chance >= ON_TRACK ? colors.gain : colors.warning
  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        {Array.from({ length: 10 }, (_, index) => (
          <View
            key={index}
            style={{
              flex: 1,
              height: 8,
              borderRadius: radius.bar,
              backgroundColor: index < count ? ink : colors.divider,
            }}
          />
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
