import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { exposureName } from '@autoinvest/contract/fund-words'
import type { StaffFund } from '@autoinvest/contract/staff-market'

import { Pill } from '@/components/common/amount'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Column } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { FundDialog } from '@/components/staff/funds/fund-dialog'
import { FundName } from '@/components/staff/funds/fund-name'
import { ComingSplitDialog } from '@/components/staff/quarantine/price-dialogs'
import { Table } from '@/components/staff/table'
import { May } from '@/components/staff/may'
import { useFormat } from '@/hooks/use-format'
import { addStandardFunds, setApproval } from '@/lib/api/staff-market'
import { fundsQuery } from '@/lib/queries/staff-market'

function ApprovalButton({
  isin,
  name,
  approved,
  models,
}: StaffFund): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const step = approved ? 'unapprove' : 'approve'
  return (
    <ActionButton
      does="fund.approve"
      label={t(`funds.${step}.label`)}
      title={t(`funds.${step}.title`)}
      message={t(`funds.${step}.message`, { name, models })}
      done={t(`funds.${step}.done`)}
      reason
      danger={approved}
      action={reason => setApproval(isin, { approved: !approved, reason })}
    />
  )
}

export function FundList(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const { data: funds } = useSuspenseQuery(fundsQuery)
  const [open, setOpen] = useState<{
    fund: StaffFund
    Form: typeof FundDialog
  }>()
  return (
    <>
      <Section>
        {funds.length > 0 && <Text color="secondary">{t('funds.hint')}</Text>}
        <Table
          label={t('funds.title')}
          items={funds}
          keyOf={fund => fund.isin}
          empty={
            <EmptyState
              icon="layers"
              title={t('funds.empty')}
              hint={t('funds.emptyHint')}
            >
              <ActionButton
                does="fund.add"
                label={t('funds.standard.label')}
                title={t('funds.standard.label')}
                message={t('funds.standard.message')}
                done={t('funds.standard.done')}
                action={addStandardFunds}
              />
            </EmptyState>
          }
          columns={[
            {
              title: t('funds.fund'),
              flex: 2.6,
              cell: fund => (
                <Column gap="xs">
                  <FundName {...fund} />
                  {fund.splitExpectedOn && (
                    <Text variant="small" color="secondary">
                      {t('prices.comingOn', {
                        day: format.day(fund.splitExpectedOn),
                      })}
                    </Text>
                  )}
                </Column>
              ),
            },
            {
              title: t('funds.exposure'),
              flex: 1.5,
              cell: ({ exposure: code, sustainable }) => {
                const exposure = exposureName(code, format.language) ?? code
                return sustainable
                  ? t('funds.sustainableKind', { exposure })
                  : exposure
              },
            },
            { title: 'TER', flex: 0.6, cell: ({ ter }) => format.percent(ter) },
            {
              title: t('funds.inModels'),
              flex: 0.95,
              cell: ({ models }) => models,
            },
            {
              title: t('status'),
              flex: 1.2,
              cell: ({ approved }) => (
                <Pill
                  label={t(approved ? 'funds.approved' : 'funds.unapproved')}
                  tone={approved ? 'success' : 'warning'}
                />
              ),
            },
          ]}
          actionsFlex={3.1}
          actions={fund => (
            <>
              <May does="fund.edit">
                <Button
                  label={t('edit')}
                  aria-label={`${t('edit')}: ${fund.ticker}`}
                  variant="quiet"
                  compact
                  onPress={() => setOpen({ fund, Form: FundDialog })}
                />
              </May>
              <May does="price.expect_split">
                <Button
                  label={t('prices.split')}
                  aria-label={`${t('prices.split')}: ${fund.ticker}`}
                  variant="quiet"
                  compact
                  onPress={() => setOpen({ fund, Form: ComingSplitDialog })}
                />
              </May>
              <ApprovalButton {...fund} />
            </>
          )}
        />
      </Section>
      {open && (
        <open.Form fund={open.fund} onClose={() => setOpen(undefined)} />
      )}
    </>
  )
}
