import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Goal } from '@autoinvest/contract/goals'

import { Icon, type IconName } from '@/components/common/icon'
import { Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useGo } from '@/hooks/use-go'
import { useOnline } from '@/hooks/use-online'
import { staysOpen } from '@/lib/utils/goal-state'

export function GoalActions({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation(['goals', 'split'])
  const go = useGo()
  const disabled = !useOnline()
  const params = { goalId: goal.id }
  return (
    <Row gap="sm" align="stretch" wrap>
      {staysOpen(goal) && (
        <>
          <Action
            icon="repeat"
            label={t('detail.recurring')}
            disabled={disabled}
            onPress={() => go.to('Recurring', params)}
          />
          {Number(goal.valueCzk) > 0 && (
            <Action
              icon="swap"
              label={t('split:move.tile')}
              disabled={disabled}
              onPress={() => go.to('Move', params)}
            />
          )}
          <Action
            icon="edit"
            label={t('detail.edit')}
            disabled={disabled}
            onPress={() => go.to('GoalFlow', params)}
          />
        </>
      )}
      <Action
        icon="list"
        label={t('detail.activity')}
        onPress={() => go.to('Activity', params)}
      />
    </Row>
  )
}

interface ActionProps {
  icon: IconName
  label: string
  disabled?: boolean
  onPress: () => void
}

function Action({ icon, label, ...rest }: ActionProps): ReactElement {
  return (
    <Tile {...rest}>
      <Icon name={icon} color="accent" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Tile>
  )
}

const Tile = styled(Tappable)`
  flex-grow: 1;
  min-width: 22%;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.md}px ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`
