import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Column, Row } from '@/components/common/layout'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

interface Props {
  valueCzk: string
  targetAmount: string
  /** Drawn at the right, under the bar. */
  children?: ReactNode
}

export function GoalProgress({
  valueCzk,
  targetAmount,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('home')
  const format = useFormat()
  const share = Number(valueCzk) / Number(targetAmount)
  return (
    <Column gap="sm">
      <ShareBar share={share} />
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="small" color="secondary">
          {t('card.progress', {
            // Rounded down, so that 100 % means reached.
            share: format.percent(Math.floor(share * 100) / 100),
            target: format.money(targetAmount),
          })}
        </Text>
        {children}
      </Row>
    </Column>
  )
}
