import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type {
  FeeWorking,
  Progress,
  Transaction,
} from '@autoinvest/contract/activity'
import { nameOfRow, STATUS_NAMES } from '@autoinvest/contract/activity-words'

import { Amount, Pill } from '@/components/common/amount'
import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Steps } from '@/components/common/steps'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { transactionQuery } from '@/lib/queries/activity'

import { PaidParts } from './paid-parts'
import { TradeGroups } from './trade-groups'
import {
  isUnpaid,
  isVoid,
  TransactionAmount,
  TransactionBadge,
} from './transaction-row'
import { RowsCard, SumLine } from './working'

function NextSteps({ steps, expectedOn }: Progress): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const current = steps.findIndex(step => !step.done)
  const stateOf = (index: number): 'current' | 'next' =>
    index === current ? 'current' : 'next'
  return (
    <Steps
      steps={steps.map(({ name, done }, index) => ({
        label: t(`steps.${name}`),
        state: done ? 'done' : stateOf(index),
        hint:
          index === steps.length - 1
            ? t('expected', { day: format.day(expectedOn) })
            : undefined,
      }))}
    />
  )
}

function Working({
  of,
  working,
  amount,
}: {
  of: 'fee' | 'interest'
  working: FeeWorking
  amount: string
}): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  return (
    <Column>
      <Text variant="strong" level={3}>
        {t('fee.title')}
      </Text>
      <RowsCard>
        <DetailRow
          label={t(`${of}.average`)}
          value={format.money(working.averageValueCzk, { places: 'exact' })}
        />
        <DetailRow
          label={t('fee.rate')}
          value={`× ${format.percent(working.rate, { places: 4 })}`}
        />
        <DetailRow label={t('fee.days')} value={`× ${working.days} ÷ 365`} />
        {working.carriedCzk && (
          <DetailRow
            label={t('carried')}
            value={<Amount value={working.carriedCzk} places="exact" signed />}
          />
        )}
        <SumLine />
        <DetailRow
          strong
          label={t(`${of}.result`)}
          value={format.money(amount, { places: 'exact' })}
        />
      </RowsCard>
      <Text variant="small" color="secondary">
        {t(`${of}.note`)}
      </Text>
    </Column>
  )
}

type Follow = (row: Transaction) => void

/** Opens the screen of a payment or a withdrawal that is under way. */
export function useFollow(): Follow {
  const go = useGo()
  return ({ id, type }) =>
    type === 'deposit'
      ? go.to('Payment', { paymentId: id })
      : go.to('Withdrawal', { withdrawalId: id })
}

interface Props {
  id: string
  /** From `useFollow`, which a sheet's content is too far from its screen to call. */
  onFollow: Follow
}

/** What a row was, why it happened, and each trade inside it. */
export function TransactionDetail({ id, onFollow }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const { data: row } = useSuspenseQuery(transactionQuery(id, format.language))
  const settled = row.progress ? 'info' : 'success'
  return (
    <Column gap="xl" testID="transaction-detail">
      <Row wrap>
        <TransactionBadge row={row} size={52} />
        <Headline>
          <Text color="secondary">{nameOfRow(row)[format.language]}</Text>
          <TransactionAmount row={row} variant="title" />
        </Headline>
      </Row>
      <Text>{row.explanation}</Text>
      <PaidParts parts={row.parts} whole={row.amountCzk} />
      {row.progress && <NextSteps {...row.progress} />}
      {isUnpaid(row) && (
        <Button
          variant="quiet"
          label={t('detail.checkout')}
          onPress={() => onFollow(row)}
        />
      )}
      {row.type === 'withdrawal' && row.progress && (
        <Button
          variant="quiet"
          label={t('detail.follow')}
          onPress={() => onFollow(row)}
        />
      )}
      <Column gap="none">
        <DetailRow
          label={t('detail.status')}
          value={
            <Pill
              label={STATUS_NAMES[row.status][format.language]}
              tone={isVoid(row) ? 'danger' : settled}
            />
          }
        />
        <DetailRow label={t('detail.date')} value={format.longDay(row.date)} />
        {row.goalId && (
          <DetailRow label={t('filter.goal')} value={row.goalName} />
        )}
        {row.type === 'deposit' && (
          <DetailRow label={t('detail.symbol')} value={row.variableSymbol} />
        )}
      </Column>
      {row.fee && <Working of="fee" working={row.fee} amount={row.amountCzk} />}
      {row.interest && (
        <Working of="interest" working={row.interest} amount={row.amountCzk} />
      )}
      <TradeGroups trades={row.trades} />
    </Column>
  )
}

const Headline = styled.View`
  max-width: 100%;
`
