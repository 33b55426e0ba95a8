import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Progress } from '@autoinvest/contract/activity'

import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'

interface Props extends Pick<Progress, 'steps'> {
  note: string
}

/** How far a row that is under way has got. */
export function StepBar({ steps, note }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const current = steps.findIndex(step => !step.done)
  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-start">
        {steps.map(({ name, done }, index) => (
          <Column key={name} gap="xs" grow>
            <Segment
              $reached={done || index === current}
              $current={index === current}
            />
            <Text
              variant="caption"
              color={index === current ? 'text' : 'secondary'}
              bold={index === current}
            >
              {t(`steps.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="small" color="accent">
        {note}
      </Text>
    </Column>
  )
}

const Segment = styled.View<{ $reached: boolean; $current: boolean }>`
  height: 4px;
  border-radius: ${({ theme }) => theme.radius.bar}px;
  opacity: ${({ $current }) => ($current ? 0.35 : 1)};
  background-color: ${({ theme: { colors }, $reached }) => ($reached ? colors.button : colors.divider)};
`
