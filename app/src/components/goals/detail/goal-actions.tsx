import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import type { Goal } from '@autoinvest/contract/goals'

import { Icon, type IconName } from '@/components/common/icon'
import { Row } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { useGo } from '@/hooks/use-go'
import { useOnline } from '@/hooks/use-online'
import { staysOpen } from '@/lib/utils/goal-state'

export function GoalActions({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals')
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
  const { colors, radius, space } = useTheme()
  return (
    <Tappable
      {...rest}
      style={{
        flexGrow: 1,
        minWidth: '30%',
        paddingHorizontal: space.sm,
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.card,
      }}
    >
      <Icon name={icon} color="accent" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Tappable>
  )
}
