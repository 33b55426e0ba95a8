import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { UnderWayItem } from '@autoinvest/contract/under-way'

import { IconBadge, type IconName } from '@/components/common/icon'
import { ListRow } from '@/components/common/rows'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { ALL } from '@/types/routes'

type Item = Exclude<UnderWayItem, { kind: 'alert' }>

interface Props {
  item: Item
  namesGoal?: boolean
}

interface Wording {
  icon: IconName
  label: string
  hint: string
  /** Opens the item's screen or, as a text, is shown in a sheet. */
  action: (() => void) | string
}

const ACCOUNT_MATTERS = {
  documents: ['document', 'Documents'],
  document_expiry: ['id-card', 'ChangeDocument'],
  detail_change: ['id-card', 'Details'],
  email_change: ['shield', 'Details'],
  reply: ['mail', 'Messages'],
  closure: ['user', 'CloseAccount'],
  restriction: ['lock', 'Messages'],
  declaration: ['clipboard', 'Declaration'],
} as const

function useWording(item: Item): Wording {
  const { t } = useTranslation(['money', 'account', 'home'])
  const format = useFormat()
  const go = useGo()
  const worded = (
    kind:
      | 'checkout'
      | 'charge'
      | 'bank_order'
      | 'refund'
      | 'plan_without_card'
      | 'plan_paused',
    amountCzk: string
  ): Pick<Wording, 'label' | 'hint'> => ({
    label: t(`underWay.${kind}.label`, { amount: format.money(amountCzk) }),
    hint: t(`underWay.${kind}.hint`),
  })

  switch (item.kind) {
    case 'identity':
      return {
        icon: 'id-card',
        label: t(`home:identity.${item.status}.title`),
        hint: t(`home:identity.${item.status}.message`, {
          reason: item.reason,
        }),
        action: () => go.to('Identity'),
      }
    case 'documents':
    case 'document_expiry':
    case 'detail_change':
    case 'email_change':
    case 'reply':
    case 'restriction':
    case 'declaration':
    case 'closure': {
      const [icon, screen] = ACCOUNT_MATTERS[item.kind]
      const day = item.day && format.day(item.day)
      return {
        icon,
        label: t(`account:underWay.${item.kind}.label`, { day }),
        hint: t(`account:underWay.${item.kind}.hint`, { day }),
        action: () => go.to(screen),
      }
    }
    case 'account_change':
      return {
        icon: 'shield',
        label: t('underWay.account_change.label'),
        hint: t('underWay.account_change.hint'),
        action: () => go.to('BankAccount'),
      }
    case 'checkout':
    case 'bank_order':
    case 'refund': {
      const isCharge = item.kind === 'checkout' && !item.needsAction
      return {
        icon: item.kind === 'bank_order' ? 'qr-code' : 'card',
        ...worded(isCharge ? 'charge' : item.kind, item.amountCzk),
        action: () => go.to('Payment', { paymentId: item.id }),
      }
    }
    case 'plan_without_card':
    case 'plan_paused':
      return {
        icon: 'repeat',
        ...worded(item.kind, item.amountCzk),
        action: () => go.to('Recurring', { goalId: item.goal?.id ?? ALL }),
      }
    case 'payout_returned':
      return {
        icon: 'bank',
        label: t('underWay.payout_returned.label', {
          amount: format.money(item.amountCzk),
        }),
        hint: t(
          `underWay.payout_returned.${item.needsAction ? 'hint' : 'again'}`
        ),
        action: () => go.to('BankAccount'),
      }
    case 'withdrawal':
      return {
        icon: 'withdrawal',
        label: t(`underWay.withdrawal.${item.estimate ? 'about' : 'label'}`, {
          amount: format.money(item.amountCzk),
        }),
        hint: item.expectedOn
          ? t('underWay.withdrawal.by', { day: format.day(item.expectedOn) })
          : t('underWay.withdrawal.late'),
        action: () => go.to('Withdrawal', { withdrawalId: item.id }),
      }
    case 'transfer': {
      const { why, currency } = item
      const amount =
        currency === 'CZK'
          ? format.money(item.amount)
          : `${format.decimal(item.amount)}\u00a0${currency}`
      return {
        icon: 'bank',
        label: t(`underWay.transfer.${why === 'returning' ? why : 'waiting'}`, {
          amount,
        }),
        hint: t('underWay.transfer.hint', { day: format.day(item.date) }),
        action: t(`underWay.transfer.why.${why}`),
      }
    }
  }
}

/** One thing that is under way, with its one action. */
export function UnderWayRow({ item, namesGoal }: Props): ReactElement {
  const { icon, label, hint, action } = useWording(item)
  const [explaining, setExplaining] = useState(false)
  const explains = typeof action === 'string'
  return (
    <>
      <ListRow
        leading={
          <IconBadge name={icon} tone={item.needsAction ? 'warning' : 'info'} />
        }
        label={label}
        hint={namesGoal && item.goal ? `${item.goal.name} · ${hint}` : hint}
        onPress={explains ? () => setExplaining(true) : action}
      />
      {explains && (
        <Sheet
          visible={explaining}
          title={label}
          onClose={() => setExplaining(false)}
        >
          <Text>{action}</Text>
        </Sheet>
      )}
    </>
  )
}
