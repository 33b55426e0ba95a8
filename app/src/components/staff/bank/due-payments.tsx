import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type DuePayments as Due,
  PAYMENT_FORMATS,
  type PaymentFormat,
} from '@autoinvest/contract/payouts'

import { Banner } from '@/components/common/banner'
import { ChoiceRows } from '@/components/common/choices'
import { Column, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { useFormat } from '@/hooks/use-format'
import { getDuePayments, makePaymentFile } from '@/lib/api/staff-bank'

import { BouncedPayouts } from './bounced-payouts'
import { Narrow, showSum } from './cells'

function NextFile({ due }: { due: Due }): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const [chosen, setChosen] = useState<PaymentFormat>('pain001')
  if (due.count === 0) return <Text>{t('files.nothingDue')}</Text>

  const leftOut = chosen === 'abo' ? due.count - due.aboCount : 0
  return (
    <Narrow>
      <Column gap="none">
        <DetailRow label={t('files.count')} value={String(due.count)} />
        {due.totals.map(total => (
          <DetailRow
            key={total.currency}
            strong
            label={t('files.total')}
            value={showSum(format, total)}
          />
        ))}
      </Column>
      {due.halted && <Banner tone="warning" message={t('files.halted')} />}
      <Row>
        <ActionButton
          does="payment_file.created"
          label={t('files.create')}
          variant="primary"
          disabled={due.halted}
          title={t('files.createTitle')}
          message={t('files.createMessage')}
          done={t('files.created')}
          action={() => makePaymentFile(chosen)}
        >
          <ChoiceRows
            label={t('files.format')}
            value={chosen}
            onChange={setChosen}
            options={PAYMENT_FORMATS.map(value => ({
              value,
              label: t(`files.formats.${value}`),
            }))}
          />
          {leftOut > 0 && (
            <Banner
              tone="warning"
              message={t('files.aboLeaves', { number: leftOut })}
            />
          )}
        </ActionButton>
      </Row>
    </Narrow>
  )
}

export function DuePayments(): ReactElement {
  const { t } = useTranslation('staffBank')
  const { data: due } = useSuspenseQuery({
    queryKey: ['staff', 'due-payments'],
    queryFn: getDuePayments,
    staleTime: 0,
  })
  return (
    <>
      <Section title={t('files.due')} hint={t('files.dueHint')}>
        <NextFile due={due} />
      </Section>
      {due.bounced.length > 0 && <BouncedPayouts payouts={due.bounced} />}
    </>
  )
}
