import { useQuery, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  QueuedTransfer,
  RelatedTransfer,
} from '@autoinvest/contract/transfers'

import { Banner } from '@/components/common/banner'
import { ChoiceRows } from '@/components/common/choices'
import { Field } from '@/components/common/field'
import { Input } from '@/components/common/text-field'
import { useFormat } from '@/hooks/use-format'
import { messageOf } from '@/lib/api/errors'
import { getOwner, getRelated } from '@/lib/api/staff-bank'

interface Props {
  transfer: QueuedTransfer
}

interface Picking<Value> extends Props {
  value: Value
  onChange: (value: Value) => void
}

const SYMBOL_LENGTH = 10

const relatedQuery = (id: string) => ({
  queryKey: ['staff', 'related', id],
  queryFn: () => getRelated(id),
  staleTime: 0,
})

function useDescription(): (related: RelatedTransfer) => string {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  return ({ date, variableSymbol: symbol, bankId: id }) =>
    [
      format.day(date),
      symbol && t('symbol', { symbol }),
      id && t('bankId', { id }),
    ]
      .filter(Boolean)
      .join(' · ')
}

/** Warns before money that may be known already is moved again. */
export function Twins({ transfer }: Props): ReactElement | null {
  const { t } = useTranslation('staffBank')
  const describe = useDescription()
  const doubtful = transfer.reason === 'possible_duplicate'
  const { data } = useQuery({ ...relatedQuery(transfer.id), enabled: doubtful })
  if (!doubtful) return null
  const lines = [t('transfers.twins'), ...(data?.twins.map(describe) ?? [])]
  return <Banner tone="warning" message={lines.join('\n')} />
}

export function GoalPicker({
  transfer,
  value,
  onChange,
}: Picking<string>): ReactElement {
  const { t } = useTranslation('staffBank')
  const symbol = value.replace(/\s/g, '')
  const { data: owner, error } = useQuery({
    queryKey: ['staff', 'owner', transfer.id, symbol],
    queryFn: () => getOwner(transfer.id, symbol),
    enabled: symbol.length >= SYMBOL_LENGTH,
  })
  const goals = useQuery(relatedQuery(transfer.id)).data?.senderGoals ?? []
  return (
    <>
      {goals.length > 0 && (
        <Field label={t('assign.suggested')}>
          <ChoiceRows
            label={t('assign.suggested')}
            value={symbol}
            onChange={onChange}
            options={goals.map(goal => ({
              value: goal.variableSymbol,
              label: goal.goalName,
              hint: `${goal.clientName} · ${t('symbol', { symbol: goal.variableSymbol })}`,
            }))}
          />
        </Field>
      )}
      <Input
        kind="number"
        label={t('assign.symbol')}
        hint={t('assign.hint')}
        maxLength={20}
        value={value}
        error={error ? messageOf(error) : undefined}
        onChangeText={onChange}
      />
      {owner && (
        <Banner
          tone={owner.fromVerifiedAccount ? 'success' : 'warning'}
          title={`${owner.clientName} · ${owner.goalName}`}
          message={t(
            owner.fromVerifiedAccount
              ? 'assign.ownAccount'
              : 'assign.otherAccount'
          )}
        />
      )}
    </>
  )
}

export function OriginalPicker({
  transfer,
  value,
  onChange,
}: Picking<string>): ReactElement {
  const { t } = useTranslation('staffBank')
  const describe = useDescription()
  const { originals } = useSuspenseQuery(relatedQuery(transfer.id)).data
  if (originals.length === 0)
    return <Banner tone="warning" message={t('book.none')} />
  return (
    <ChoiceRows
      label={t('book.original')}
      value={value}
      onChange={onChange}
      options={originals.map(original => ({
        value: original.id,
        label: original.name || t('transfers.unnamed'),
        hint: describe(original),
      }))}
    />
  )
}

export function DebtorPicker({
  transfer,
  value,
  onChange,
}: Picking<string>): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const { debtors } = useSuspenseQuery(relatedQuery(transfer.id)).data
  return (
    <ChoiceRows
      label={t('repay.debtor')}
      value={value}
      onChange={onChange}
      options={debtors.map(({ id, fullName, email, owedCzk }) => ({
        value: id,
        label: fullName ?? email,
        hint: `${t('repay.owes', { amount: format.money(owedCzk) })} · ${email}`,
      }))}
    />
  )
}
