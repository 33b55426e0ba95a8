import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PaymentFile } from '@autoinvest/contract/payouts'

import { Boundary } from '@/components/common/boundary'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { Lines, showSum } from '@/components/staff/bank/cells'
import { DuePayments } from '@/components/staff/bank/due-payments'
import { DownloadButton } from '@/components/staff/download-button'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'
import { markFilePaid } from '@/lib/api/staff-bank'

export default function PaymentFiles(): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  return (
    <Page title={t('files.title')} full refreshable>
      <Section title={t('files.due')} hint={t('files.dueHint')}>
        <Boundary>
          <DuePayments />
        </Boundary>
      </Section>
      <Section title={t('files.made')}>
        <PagedTable<PaymentFile>
          path="/staff/payment-files"
          label={t('files.made')}
          keyOf={file => file.id}
          empty={t('files.none')}
          columns={[
            {
              title: t('files.file'),
              flex: 1.6,
              cell: ({ name, createdAt }) => (
                <Lines first main={name} notes={[format.dateTime(createdAt)]} />
              ),
            },
            {
              title: t('files.count'),
              right: true,
              cell: ({ count }) => count,
            },
            {
              title: t('files.total'),
              right: true,
              cell: ({ totals }) =>
                totals.map(total => showSum(format, total)).join('\n'),
            },
          ]}
          actions={({ id, name, number, unpaid }) => (
            <>
              {unpaid > 0 && (
                <ActionButton
                  label={t('paid.label')}
                  title={t('files.paidTitle', { number })}
                  message={t('files.paidMessage')}
                  done={t('paid.done')}
                  action={() => markFilePaid(id)}
                />
              )}
              <DownloadButton
                label={t('files.download')}
                path={`/staff/payment-files/${id}/content`}
                fileName={name}
              />
            </>
          )}
        />
      </Section>
    </Page>
  )
}
