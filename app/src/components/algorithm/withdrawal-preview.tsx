import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { NewWithdrawal } from '@autoinvest/contract/withdrawals'

import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { withdrawalPreviewQuery } from '@/lib/queries/algorithm'

import { PreviewFrame } from './preview-frame'

/** What a withdrawal would sell. Give it a settled amount: each one is a request. */
export function WithdrawalPreview({
  wanted,
}: {
  wanted: NewWithdrawal
}): ReactElement {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  const query = useQuery(withdrawalPreviewQuery(wanted))
  return (
    <PreviewFrame title={t('preview.withdrawalTitle')} query={query}>
      {({ trades, feeCzk, payoutCzk }) => (
        <Text color="secondary">
          {[
            trades.length === 0
              ? t('preview.fromCash')
              : t(
                  wanted.all || Number(feeCzk) > 0
                    ? 'preview.everything'
                    : 'preview.overweight'
                ),
            Number(feeCzk) > 0 &&
              t('preview.fee', {
                fee: format.money(feeCzk),
                payout: format.money(payoutCzk),
              }),
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      )}
    </PreviewFrame>
  )
}
