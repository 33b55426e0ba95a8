import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PaymentFile } from '@autoinvest/contract/payouts'

import { Pill } from '@/components/common/amount'
import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { Overdue } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { May } from '@/components/staff/may'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { dueDayOf } from '@/hooks/use-waited'
import {
  downloadPaymentFile,
  getPaymentFile,
  markFilePaid,
} from '@/lib/api/staff-bank'
import { refreshAll } from '@/lib/queries/client'

import { Lines, showSum } from './cells'
import { OpenItem, type RowLayout } from './open-item'
import { Payees } from './payees'

const TONES = { made: 'warning', downloaded: 'info', paid: 'success' } as const

function FileActions({ id, name, number, status }: PaymentFile): ReactElement {
  const { t } = useTranslation('staffBank')
  const download = () => downloadPaymentFile(id, name)
  const first = useMutation({
    mutationFn: download,
    onSettled: () => void refreshAll(),
  })
  return (
    <>
      {status !== 'paid' && (
        <ActionButton
          does="payment_file.paid"
          label={t('paid.label')}
          title={t('files.paidTitle', { number })}
          message={t('files.paidMessage')}
          done={t('paid.done')}
          action={() => markFilePaid(id)}
        />
      )}
      {status === 'made' ? (
        <May does="payment_file.downloaded">
          <Button
            label={t('files.download')}
            icon="download"
            variant="quiet"
            compact
            needsNetwork
            busy={first.isPending}
            onPress={() => first.mutate()}
          />
        </May>
      ) : (
        <ActionButton
          does="payment_file.downloaded"
          label={t('files.downloadAgain')}
          title={t('files.againTitle', { number })}
          message={t('files.againMessage')}
          done={t('files.downloaded')}
          action={download}
        />
      )}
    </>
  )
}

function useFileTable(open?: (id: string) => void): RowLayout<PaymentFile> {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  return {
    label: t('files.made'),
    keyOf: file => file.id,
    columns: [
      {
        title: t('files.file'),
        flex: 1.6,
        cell: ({ id, name, createdAt, status }) => (
          <Lines
            first
            main={name}
            notes={[format.dateTime(createdAt)]}
            onOpen={open && (() => open(id))}
            mark={
              status !== 'paid' && (
                <Overdue dueOn={dueDayOf('files', createdAt)} />
              )
            }
          />
        ),
      },
      {
        title: t('withdrawals.state'),
        cell: ({ status }) => (
          <Pill label={t(`files.states.${status}`)} tone={TONES[status]} />
        ),
      },
      { title: t('files.count'), right: true, cell: ({ count }) => count },
      {
        title: t('files.total'),
        right: true,
        cell: ({ totals }) =>
          totals.map(total => showSum(format, total)).join('\n'),
      },
    ],
    actionsFlex: 2.6,
    actions: file => <FileActions {...file} />,
  }
}

export function PaymentFileList(): ReactElement {
  const { t } = useTranslation('staffBank')
  const table = useFileTable(useConsole().openItem)
  return (
    <Section title={t('files.made')}>
      <PagedTable<PaymentFile>
        {...table}
        path="/staff/payment-files"
        empty={t('files.none')}
      />
    </Section>
  )
}

export function PaymentFileItem({ id }: { id: string }): ReactElement {
  return (
    <>
      <OpenItem {...useFileTable()} id={id} read={getPaymentFile} />
      <Payees fileId={id} />
    </>
  )
}
