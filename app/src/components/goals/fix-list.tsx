import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Fixes } from '@autoinvest/core/advice/fixes'
import type { Day } from '@autoinvest/core/calendar/days'

import { Icon, type IconName } from '@/components/common/icon'
import { Card, Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'

interface Props {
  fixes: Fixes
  onMonthly: (amount: number) => void
  onDate: (date: Day) => void
  onTarget: (amount: number) => void
  /** The monthly amount comes on top of her present plans. */
  isExtra?: boolean
  disabled?: boolean
}

export function FixList({
  fixes,
  onMonthly,
  onDate,
  onTarget,
  isExtra,
  disabled,
}: Props): ReactElement | null {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const words = useGoalWords()
  const { monthly, targetDate, targetAmount } = fixes
  if (!monthly && !targetDate && !targetAmount) return null

  const row = (
    icon: IconName,
    label: string,
    onPress: () => void
  ): ReactElement => (
    <ListRow
      leading={<Icon name={icon} color="accent" />}
      {...{ label, onPress, disabled }}
    />
  )
  return (
    <Box>
      <Text variant="strong" level={3}>
        {t('fixes.title')}
      </Text>
      <Text variant="small" color="secondary">
        {t('fixes.lead')}
      </Text>
      <Column gap="none">
        {monthly &&
          row(
            'repeat',
            t(isExtra ? 'fixes.extraMonthly' : 'fixes.monthly', {
              amount: words.crowns(monthly),
            }),
            () => onMonthly(monthly)
          )}
        {targetDate &&
          row(
            'calendar',
            t('fixes.targetDate', { date: format.longDay(targetDate) }),
            () => onDate(targetDate)
          )}
        {targetAmount &&
          row(
            'target',
            t('fixes.targetAmount', { amount: words.crowns(targetAmount) }),
            () => onTarget(targetAmount)
          )}
      </Column>
    </Box>
  )
}

const Box = styled(Card)`
  gap: ${({ theme }) => theme.space.xs}px;
  padding-bottom: ${({ theme }) => theme.space.sm}px;
`
