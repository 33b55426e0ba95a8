import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Decision } from '@autoinvest/contract/algorithm'

import { Column, Divider } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

import { ShiftRow } from './shift-row'
import { TradeList } from './trade-list'
import { useHoldingName } from '@/hooks/use-holding-name'

/** One decision with its inputs: the goal before it, its target and the trades. */
export function DecisionDetail({
  text,
  decidedOn,
  doneOn,
  volatility,
  lines,
  trades,
}: Decision): ReactElement {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  const nameOf = useHoldingName()
  const isSwapped = (line: Decision['lines'][number]): boolean =>
    lines.some(other => other !== line && other.exposure === line.exposure)
  const labelOf = (line: Decision['lines'][number]): string =>
    isSwapped(line) && Number(line.targetWeight) === 0
      ? t('decision.oldFund', { name: nameOf(line) })
      : nameOf(line)
  const tense = doneOn ? 'decision' : 'preview'

  return (
    <>
      <Text>{text}</Text>
      <Column gap="none">
        <DetailRow
          label={t('decision.decidedOn')}
          value={format.day(decidedOn)}
        />
        <DetailRow
          label={t('decision.doneOn')}
          value={doneOn ? format.day(doneOn) : t('decision.underWay')}
        />
        {volatility && (
          <DetailRow
            label={t('decision.volatility')}
            value={format.percent(volatility, { places: 0 })}
          />
        )}
      </Column>
      <Divider />
      <Column>
        <Text variant="label" color="secondary" level={3}>
          {t('decision.beforeAndTarget')}
        </Text>
        {lines.map(line => (
          <ShiftRow
            key={line.isin}
            label={labelOf(line)}
            kind={line.kind}
            before={line.weight}
            after={line.targetWeight}
            places={1}
          />
        ))}
      </Column>
      <Divider />
      <TradeList
        trades={trades}
        titles={{ sell: t(`${tense}.sell`), buy: t(`${tense}.buy`) }}
        rounded={!doneOn}
      />
    </>
  )
}
