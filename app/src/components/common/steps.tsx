import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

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
  const { colors, space } = useTheme()
  const looks = {
    done: { backgroundColor: colors.button },
    failed: { backgroundColor: colors.dangerButton },
    current: { borderWidth: 6, borderColor: colors.button },
    next: { borderWidth: 1.5, borderColor: colors.outline },
  }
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
                style={looks[state]}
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
              {!last && (
                <View
                  style={{
                    flex: 1,
                    width: 2,
                    backgroundColor:
                      state === 'done' ? colors.button : colors.divider,
                  }}
                />
              )}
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

const Dot = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  align-items: center;
  justify-content: center;
`
