import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import styled from 'styled-components/native'

import { space } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

import { Icon } from './icon'
import { Column, Row } from './layout'
import { ShareBar } from './share-bar'
import { Text } from './text'

export interface Step {
  label: string
  hint?: string
  state: 'done' | 'current' | 'next' | 'failed'
}

/** What has happened and what comes next, joined by a line. */
export function Steps({ steps }: { steps: readonly Step[] }): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="list">
      {steps.map(({ label, hint, state }, index) => {
        const last = index === steps.length - 1
        return (
          <Row key={index} role="listitem" align="stretch">
            <Column gap="none" align="center">
              <Dot
                role="img"
                aria-label={t(`stepState.${state}`)}
                $state={state}
              >
                {(state === 'done' || state === 'failed') && (
                  <Icon
                    name={state === 'done' ? 'check' : 'close'}
                    size={14}
                    color="onButton"
                    bold
                  />
                )}
              </Dot>
              {!last && <Thread $done={state === 'done'} />}
            </Column>
            <Column
              gap="none"
              grow
              style={!last && { paddingBottom: space.lg }}
            >
              <Text
                variant="strong"
                color={state === 'next' ? 'secondary' : 'text'}
              >
                {label}
              </Text>
              {hint && (
                <Text variant="small" color="secondary">
                  {hint}
                </Text>
              )}
            </Column>
          </Row>
        )
      })}
    </View>
  )
}

interface ProgressProps {
  /** From 1. */
  step: number
  count: number
}

/** "Step 2 of 4" over a bar, for the top of a flow. */
export function StepProgress({ step, count }: ProgressProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {t('step', { step, count })}
      </Text>
      <ShareBar share={step / count} />
    </Column>
  )
}

const DOTS = {
  done: { ring: 0, ink: 'button', ground: 'button' },
  failed: { ring: 0, ink: 'dangerButton', ground: 'dangerButton' },
  current: { ring: 6, ink: 'button', ground: 'section' },
  next: { ring: 1.5, ink: 'outline', ground: 'section' },
} as const

const Dot = styled.View<{ $state: Step['state'] }>`
  border-width: ${({ $state }) => DOTS[$state].ring}px;
  border-color: ${({ $state }) => paint(DOTS[$state].ink)};
  background-color: ${({ $state }) => paint(DOTS[$state].ground)};
  width: 22px;
  height: 22px;
  border-radius: 11px;
  align-items: center;
  justify-content: center;
`

const Thread = styled.View<{ $done: boolean }>`
  flex-grow: 1;
  width: 2px;
  background-color: ${({ $done }) => paint($done ? 'button' : 'divider')};
`
