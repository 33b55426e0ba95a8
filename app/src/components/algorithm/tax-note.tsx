import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import type { TradePreview } from '@autoinvest/contract/algorithm'

import { Banner } from '@/components/common/banner'
import { Card, Column, Row } from '@/components/common/layout'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

import { SalesElsewhere } from './sales-elsewhere'

/** Where a sale leaves the year's tax-free limit. */
export function TaxNote({ tax, soldCzk }: TradePreview): ReactElement {
  const { t } = useTranslation('algorithm')
  const { colors } = useTheme()
  const format = useFormat()
  const crowns = (amount: string): string =>
    format.money(amount, { places: 'rounded' })
  const limit = crowns(tax.limitCzk)
  const used = Number(tax.soldAfterCzk) / Number(tax.limitCzk)
  const isTaxable = Number(tax.taxableGainCzk) > 0
  // One haléř over loses the exemption, so rounding must not hide it.
  const sold = format.money(tax.soldAfterCzk, {
    places: Math.abs(used - 1) < 0.001 ? 'auto' : 'rounded',
  })

  function heldLong(): string {
    if (Number(tax.heldLongCzk) === 0) return t('tax.noneHeldLong')
    return tax.heldLongCzk === soldCzk
      ? t('tax.allHeldLong')
      : t('tax.someHeldLong', { amount: crowns(tax.heldLongCzk) })
  }

  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between" wrap gap="xs">
          <Text color="secondary">{t('tax.title', { year: tax.year })}</Text>
          <Text variant="strong">
            {t(tax.withinLimit ? 'tax.used' : 'tax.over', { sold, limit })}
          </Text>
        </Row>
        <ShareBar share={used} color={isTaxable ? colors.warning : undefined} />
      </Column>
      {isTaxable ? (
        <Banner
          tone="warning"
          message={`${t('tax.taxable', { limit, gain: crowns(tax.taxableGainCzk) })} ${heldLong()}`}
        />
      ) : (
        <Text variant="small">
          {t(tax.withinLimit ? 'tax.within' : 'tax.overWithoutGain')}{' '}
          {heldLong()}
        </Text>
      )}
      <Text variant="small" color="secondary">
        {t('tax.elsewhere')}
      </Text>
      <SalesElsewhere year={tax.year} amountCzk={tax.elsewhereCzk} />
    </Card>
  )
}
