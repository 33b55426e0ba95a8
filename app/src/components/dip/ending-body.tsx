import { useSuspenseQueries } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RootedBanner } from '@/components/account/banners'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { StepHeading } from '@/components/goals/step-heading'
import { ExpectedMoneyWarning } from '@/components/money/expected-money-warning'
import { useConfirmedRequest } from '@/hooks/use-confirmed-request'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { useRooted } from '@/hooks/use-rooted'
import { createWithdrawal } from '@/lib/api/withdrawals'
import { dipEndingQuery, dipQuery } from '@/lib/queries/dip'
import { profileQuery } from '@/lib/queries/profile'

import { ClawbackSection } from './clawback-section'
import { UnlockRow } from './meter'

/** Takes the place of withdrawing, for a goal that is locked. */
export function EndingBody({ goalId }: { goalId: string }): ReactElement {
  const { t } = useTranslation(['dip', 'money'])
  const format = useFormat()
  const go = useGo()
  const rooted = useRooted()
  const [{ data: dip }, { data: ending }, { data: profile }] =
    useSuspenseQueries({ queries: [dipQuery, dipEndingQuery, profileQuery] })
  const [asking, setAsking] = useState(false)
  const { send, busy } = useConfirmedRequest(createWithdrawal, ({ id }) =>
    go.replace('Withdrawal', { withdrawalId: id })
  )
  const from = ending.goals.find(({ id }) => id === goalId) ?? ending.goals[0]

  function end(): unknown {
    setAsking(false)
    return send(
      { goalId: from!.id, all: true, endDip: true },
      t('ending.purpose')
    )
  }

  return (
    <Page
      title={t('money:withdraw.title')}
      footer={
        <Button
          label={t('ending.end')}
          variant="danger"
          disabled={!from || rooted}
          needsNetwork
          busy={busy}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Section>
        <OfflineBanner />
        <RootedBanner />
        <StepHeading title={t('ending.title')} lead={t('ending.lead')} />
        <Column gap="none">
          <UnlockRow dip={dip} />
          {from && (
            <DetailRow
              label={t('ending.goals')}
              value={ending.goals.map(goal => goal.name).join(', ')}
            />
          )}
          <DetailRow
            label={t('money:withdraw.to')}
            value={profile.maskedIban}
          />
          <DetailRow
            strong
            label={t('ending.payout')}
            value={format.money(ending.payoutCzk)}
          />
        </Column>
        {Number(ending.employerCzk) > 0 && (
          <Banner tone="warning" message={t('ending.tellEmployer')} />
        )}
        {ending.goals.map(({ id }) => (
          <ExpectedMoneyWarning key={id} goalId={id} />
        ))}
      </Section>
      <ClawbackSection ending={ending} />
      <ConfirmDialog
        visible={asking}
        title={t('ending.question')}
        message={t('ending.final', { tax: format.money(ending.taxCzk) })}
        confirmLabel={t('ending.confirm')}
        cancelLabel={t('ending.keep')}
        danger
        onConfirm={end}
        onClose={() => setAsking(false)}
      />
    </Page>
  )
}
