import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { TransactionDetail } from '@autoinvest/contract/activity'

import { Amount } from '@/components/common/amount'
import { Card, Column, Row } from '@/components/common/layout'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

interface Props {
  parts: TransactionDetail['parts']
  whole: string
}

/** Where a payment for all goals went, and why. */
export function PaidParts({ parts, whole }: Props): ReactElement | null {
  const { t } = useTranslation('activity')
  const format = useFormat()
  if (parts.length === 0) return null
  return (
    <Card>
      <Column gap="lg">
        {parts.map(({ goalId, goalName, amountCzk, share, why }) => (
          <Column key={goalId} gap="xs">
            <Row justify="space-between" wrap>
              <Text variant="strong">{goalName}</Text>
              <Amount value={amountCzk} variant="strong" />
            </Row>
            <ShareBar share={Number(amountCzk) / Number(whole)} />
            <Text variant="small" color="secondary">
              {t('partShare', { share: format.percent(share, { places: 0 }) })}{' '}
              {why}
            </Text>
          </Column>
        ))}
      </Column>
    </Card>
  )
}
