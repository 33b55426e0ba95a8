import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { TradePreview } from '@autoinvest/contract/algorithm'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { RowsSkeleton } from '@/components/common/skeleton'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { isWorthRetrying } from '@/lib/api/errors'

import { TaxNote } from './tax-note'
import { TradeList } from './trade-list'

interface Props<Preview> {
  title: string
  query: Pick<UseQueryResult, 'error' | 'isPlaceholderData' | 'refetch'> & {
    data: Preview | undefined
  }
  /** What comes between the title and the trades. */
  children: (preview: Preview) => ReactNode
}

/** The trades and the tax of a step not yet taken. A refused one draws nothing. */
export function PreviewFrame<Preview extends TradePreview>({
  title,
  query: { data, error, isPlaceholderData, refetch },
  children,
}: Props<Preview>): ReactElement | null {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  if (error) {
    return isWorthRetrying(error) ? (
      <Banner tone="neutral" message={t('preview.failed')}>
        <Button
          label={t('preview.retry')}
          variant="quiet"
          compact
          onPress={() => refetch()}
        />
      </Banner>
    ) : null
  }
  if (!data) return <RowsSkeleton rows={2} />
  if (Number(data.valueCzk) === 0) return null

  return (
    <Frame gap="lg" aria-busy={isPlaceholderData} $stale={isPlaceholderData}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children(data)}
      {data.trades.length > 0 && (
        <>
          <TradeList
            trades={data.trades}
            titles={{ sell: t('preview.sell'), buy: t('preview.buy') }}
            rounded
          />
          <Text variant="small" color="secondary">
            {t('preview.estimate', { day: format.longDay(data.tradeOn) })}
          </Text>
        </>
      )}
      {Number(data.soldCzk) > 0 && <TaxNote {...data} />}
    </Frame>
  )
}

const Frame = styled(Column)<{ $stale: boolean }>`
  opacity: ${({ $stale }) => ($stale ? 0.5 : 1)};
`
