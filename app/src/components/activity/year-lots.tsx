import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SoldLotRow } from '@autoinvest/contract/tax'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

import { Amount, Pill } from '@/components/common/amount'
import { Button } from '@/components/common/button'
import { Icon } from '@/components/common/icon'
import { Card, Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

import { useTaxWords } from './year-sections'

const AT_ONCE = 25

function LotLine({ lot }: { lot: SoldLotRow }): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const exact = (amount: string): string =>
    format.money(amount, { places: 'exact' })
  return (
    <Row align="flex-start">
      <Column gap="none" grow>
        <Text variant="label">
          {t('summary.sold', {
            day: format.day(lot.soldOn),
            amount: exact(lot.proceedsCzk),
          })}
        </Text>
        <Text variant="small" color="secondary">
          {t('summary.bought', {
            day: format.day(lot.boughtOn),
            amount: exact(lot.costCzk),
          })}
        </Text>
      </Column>
      <Column gap="xs" align="flex-end">
        <Amount variant="label" value={lot.gainCzk} places="exact" change />
        {lot.exempt && <Pill label={t('summary.exempt')} tone="success" />}
      </Column>
    </Row>
  )
}

function FundLots({ lots }: { lots: SoldLotRow[] }): ReactElement {
  const { t } = useTranslation('activity')
  const [shown, setShown] = useState(0)
  return (
    <Column gap="xs">
      <ListRow
        label={lots[0]!.fundName}
        hint={t('summary.lots', { count: lots.length })}
        onPress={() => setShown(shown > 0 ? 0 : AT_ONCE)}
        trailing={
          <Row gap="xs">
            <Amount
              value={sumBy(lots, lot => parseMoney(lot.gainCzk))}
              places="exact"
              change
            />
            <Icon
              name={shown > 0 ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="idle"
            />
          </Row>
        }
      />
      {shown > 0 && (
        <Card>
          {lots.slice(0, shown).map((lot, index) => (
            <LotLine key={index} lot={lot} />
          ))}
          {shown < lots.length && (
            <Button
              variant="link"
              label={t('summary.more')}
              onPress={() => setShown(shown + AT_ONCE)}
            />
          )}
        </Card>
      )}
    </Column>
  )
}

/** Cost and gain by lot, folded under each fund. */
export function YearLots({
  lots,
}: {
  lots: SoldLotRow[]
}): ReactElement | null {
  const say = useTaxWords()
  if (lots.length === 0) return null
  return (
    <Section title={say('lots')} hint={say('method')} gap="none">
      {[...new Set(lots.map(lot => lot.isin))].map(isin => (
        <FundLots key={isin} lots={lots.filter(lot => lot.isin === isin)} />
      ))}
    </Section>
  )
}
