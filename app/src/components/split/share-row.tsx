import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { IconBadge } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { Input } from '@/components/common/text-field'
import { GOAL_ICONS } from '@/components/goals/goal-icons'
import type { ShareLine } from '@/hooks/data/use-shares'
import { useFormat } from '@/hooks/use-format'

interface Props {
  line: ShareLine
  onChange: (text: string) => void
}

export function ShareRow({ line, onChange }: Props): ReactElement {
  const { t } = useTranslation('split')
  const format = useFormat()
  const { goal, typed, percent, needsCzk } = line

  function hint(): string {
    const lacks = Math.floor(
      Number(goal.targetAmount) - Number(goal.availableCzk)
    )
    if (goal.targetAmount !== null && lacks <= 0) return t('hint.full')
    if (needsCzk === null) return t('hint.rest')
    if (Number(needsCzk) > 0)
      return t('hint.needs', { amount: format.money(needsCzk!) })
    return goal.targetAmount === null
      ? t('hint.noTarget')
      : t('hint.lacks', { amount: format.money(String(lacks)) })
  }

  return (
    <Column gap="sm">
      <Row>
        <IconBadge name={GOAL_ICONS[goal.type]} />
        <Column gap="none" grow>
          <Text variant="strong">{goal.name}</Text>
          <Text variant="small" color="secondary">
            {hint()}
          </Text>
        </Column>
        <Percent>
          <Input
            label={t('shareOf', { goal: goal.name })}
            hideLabel
            kind="number"
            suffix="%"
            placeholder="0"
            maxLength={3}
            selectTextOnFocus
            value={typed}
            onChangeText={onChange}
          />
        </Percent>
      </Row>
      <ShareBar share={percent / 100 || 0} />
    </Column>
  )
}

const Percent = styled.View`
  width: 104px;
`
