import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Withdrawal as Request } from '@autoinvest/contract/withdrawals'

import { Amount } from '@/components/common/amount'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { type Step, Steps } from '@/components/common/steps'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { isUnderWay, withdrawalQuery } from '@/lib/queries/withdrawals'
import type { ScreenProps } from '@/types/routes'

const STEPS = ['requested', 'selling', 'checking', 'paying'] as const

function stepsDone({ status, sold }: Request): number {
  if (status === 'paid') return 4
  if (status === 'approved') return 3
  return sold ? 2 : 1
}

export default function Withdrawal({
  route,
}: ScreenProps<'Withdrawal'>): ReactElement {
  const { t } = useTranslation(['money', 'common'])
  const format = useFormat()
  const go = useGo()
  const { data: withdrawal } = useSuspenseQuery(
    withdrawalQuery(route.params.withdrawalId)
  )
  const { status, note, goalId } = withdrawal
  const rejected = status === 'rejected'
  const done = stepsDone(withdrawal)
  const dates = {
    when: format.dateTime(withdrawal.requestedAt),
    day: format.longDay(withdrawal.settlesOn),
  }
  const steps = STEPS.map((step, index): Step => {
    const label = t(`progress.${step}.label`)
    const hint = t(`progress.${step}.hint`, dates)
    if (index >= done)
      return { label, hint, state: index === done ? 'current' : 'next' }
    return { label, hint: index === 0 ? hint : undefined, state: 'done' }
  })
  const stage = isUnderWay(withdrawal) ? 'underWay' : 'paid'

  return (
    <Page
      title={t('progress.title')}
      plain
      refreshable
      footer={
        <Button
          label={t('common:done')}
          onPress={() =>
            withdrawal.all ? go.to('Home') : go.backTo('GoalDetail', { goalId })
          }
        />
      }
    >
      <Section gap="xl">
        <OfflineBanner />
        <Column gap="xs" align="center">
          <Text variant="heading" level={2} align="center">
            {t(`progress.heading.${rejected ? status : stage}`)}
          </Text>
          <Amount value={withdrawal.amountCzk} variant="balance" />
          {!rejected && !withdrawal.sold && withdrawal.all && (
            <Text variant="small" color="secondary" align="center">
              {t('progress.estimate')}
            </Text>
          )}
        </Column>
        {note && <Banner tone={rejected ? 'danger' : 'info'} message={note} />}
        {rejected ? (
          <Text color="secondary">{t('progress.stays')}</Text>
        ) : (
          <Steps steps={steps} />
        )}
      </Section>
    </Page>
  )
}
