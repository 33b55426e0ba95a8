import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type ForcedPayout,
  RECIPIENTS,
  type Restriction,
} from '@autoinvest/contract/restrictions'
import type { ClientFile } from '@autoinvest/contract/staff-clients'

import { Banner } from '@/components/common/banner'
import { Column, Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { Lines } from '@/components/staff/bank/cells'
import { DialogButton } from '@/components/staff/dialog-button'
import { usePages } from '@/components/staff/paged-table'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { staffApi } from '@/lib/api/staff'
import { inFours } from '@/lib/utils/iban'

import { PayoutDialog, RedirectDialog } from './payout-dialogs'
import { RestrictionDialog } from './restriction-dialog'

type ItemProps = Restriction & Pick<ClientFile, 'goals'>

function Payouts({ items }: { items: ForcedPayout[] }): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  return (
    <Table
      label={t('payouts.title')}
      items={items}
      keyOf={payout => payout.id}
      empty={null}
      columns={[
        {
          title: t('payouts.name'),
          flex: 2,
          cell: ({ name, iban, note }) => (
            <Lines first main={name} notes={[inFours(iban), note]} />
          ),
        },
        {
          title: t('payouts.amount'),
          cell: ({ amountCzk, status }) => (
            <Lines
              main={format.money(amountCzk)}
              notes={[t(`payouts.states.${status}`)]}
            />
          ),
        },
      ]}
      actionsFlex={1.2}
      actions={({ id, status }) =>
        status === 'returned' && (
          <DialogButton label={t('payouts.redirect')} does="payout.redirected">
            {close => <RedirectDialog id={id} onClose={close} />}
          </DialogButton>
        )
      }
    />
  )
}

function Decisions({ id, cause, goals }: ItemProps): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const pay = cause !== 'suspicion' && t(`payouts.to.${RECIPIENTS[cause]}`)
  const open = goals.filter(goal => goal.status === 'active')
  return (
    <Row gap="sm" wrap>
      {pay && open.length > 0 && (
        <DialogButton label={pay} does="payout.forced">
          {close => (
            <PayoutDialog id={id} title={pay} goals={open} onClose={close} />
          )}
        </DialogButton>
      )}
      <ActionButton
        does="restriction.lifted"
        label={t('restrictions.lift')}
        title={t('restrictions.lift')}
        message={t('restrictions.liftHint')}
        done={t('restrictions.lifted')}
        reason
        action={reason =>
          staffApi.post(`/staff/restrictions/${id}/lift`, { reason })
        }
      />
    </Row>
  )
}

function Item(item: ItemProps): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  const { amountCzk, remainingCzk, liftedAt, filesAtBank, payouts } = item
  const scope =
    amountCzk && remainingCzk
      ? t('restrictions.keeps', {
          amount: format.money(amountCzk),
          remaining: format.money(remainingCzk),
        })
      : t(`restrictions.stopped.${item.blocks}`)
  const from = format.day(item.createdAt)
  return (
    <Column gap="sm">
      <Text variant="strong" color={liftedAt ? 'secondary' : 'text'}>
        {t(`restrictions.causes.${item.cause}`)}: {scope}
      </Text>
      <Text selectable>{item.note}</Text>
      <Text variant="small" color="secondary">
        {liftedAt
          ? t('restrictions.past', {
              from,
              to: format.day(liftedAt),
              reason: item.liftReason,
            })
          : t('restrictions.since', { from })}
      </Text>
      {filesAtBank.length > 0 && (
        <Banner
          tone="danger"
          message={t('restrictions.atBank', { files: filesAtBank.join(', ') })}
        />
      )}
      <Payouts items={payouts} />
      {!liftedAt && <Decisions {...item} />}
    </Column>
  )
}

export function RestrictionList({ id, goals }: ClientFile): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const { items } = usePages<Restriction>(`/staff/clients/${id}/restrictions`)
  return (
    <Section
      title={t('restrictions.title')}
      hint={items.length === 0 ? t('restrictions.none') : undefined}
      gap="lg"
    >
      {items.map(item => (
        <Item key={item.id} {...item} goals={goals} />
      ))}
      <Row>
        <DialogButton label={t('restrictions.add')} does="restriction.added">
          {close => <RestrictionDialog clientId={id} onClose={close} />}
        </DialogButton>
      </Row>
    </Section>
  )
}
