import { useQuery, useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  QueuedTransfer,
  RelatedTransfer,
} from '@autoinvest/contract/transfers'

import { Banner } from '@/components/common/banner'
import { Boundary } from '@/components/common/boundary'
import { ChoiceRows } from '@/components/common/choices'
import { Field } from '@/components/common/field'
import { Input } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { useFormat } from '@/hooks/use-format'
import { messageOf } from '@/lib/api/errors'
import { decideTransfer, getOwner, getRelated } from '@/lib/api/staff-bank'
import { toast } from '@/lib/toast'

import { showSum } from './cells'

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
function Twins({ transfer }: Props): ReactElement | null {
  const { t } = useTranslation('staffBank')
  const describe = useDescription()
  const doubtful = transfer.reason === 'possible_duplicate'
  const { data } = useQuery({ ...relatedQuery(transfer.id), enabled: doubtful })
  if (!doubtful) return null
  const lines = [t('transfers.twins'), ...(data?.twins.map(describe) ?? [])]
  return <Banner tone="warning" message={lines.join('\n')} />
}

function GoalPicker({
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

function OriginalPicker({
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

export function TransferActions({ transfer }: Props): ReactElement {
  const { t } = useTranslation('staffBank')
  const { id, kind } = transfer
  const amount = showSum(useFormat(), transfer)
  const [variableSymbol, setVariableSymbol] = useState(
    transfer.variableSymbol ?? ''
  )
  const [originalId, setOriginalId] = useState('')

  async function book(): Promise<void> {
    if (originalId) return decideTransfer(id, 'book', { originalId })
    toast.error(t('book.choose'))
    throw new Error('No original is chosen')
  }

  return (
    <>
      {transfer.canAssign && (
        <ActionButton
          label={t('assign.label')}
          title={t('assign.title', { amount })}
          message={t('assign.message')}
          done={t('assign.done')}
          action={() => decideTransfer(id, 'assign', { variableSymbol })}
        >
          <Twins transfer={transfer} />
          <GoalPicker
            transfer={transfer}
            value={variableSymbol}
            onChange={setVariableSymbol}
          />
        </ActionButton>
      )}
      {transfer.canReturn && (
        <ActionButton
          label={t('return.label')}
          title={t('return.title', { amount })}
          message={t('return.message', { account: transfer.senderIban })}
          done={t('return.done')}
          action={() => decideTransfer(id, 'return')}
        >
          <Twins transfer={transfer} />
        </ActionButton>
      )}
      {kind !== 'credit' && (
        <ActionButton
          label={t('book.label')}
          title={t('book.title', { amount })}
          message={t(`book.${kind}`)}
          done={t('book.done')}
          action={book}
        >
          <Twins transfer={transfer} />
          <Boundary>
            <OriginalPicker
              transfer={transfer}
              value={originalId}
              onChange={setOriginalId}
            />
          </Boundary>
        </ActionButton>
      )}
      <ActionButton
        label={t('dismiss.label')}
        variant="link"
        title={t('dismiss.title', { amount })}
        message={t('dismiss.message')}
        done={t('dismiss.done')}
        reason
        action={reason => decideTransfer(id, 'dismiss', { reason })}
      >
        <Twins transfer={transfer} />
      </ActionButton>
    </>
  )
}
