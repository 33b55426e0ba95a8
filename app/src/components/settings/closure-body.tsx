import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RootedBanner } from '@/components/account/banners'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useConfirmedRequest } from '@/hooks/use-confirmed-request'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { useRooted } from '@/hooks/use-rooted'
import { closeAccount } from '@/lib/api/own-account'
import { closureQuery } from '@/lib/queries/own-account'
import { toast } from '@/lib/toast'
import { endSession } from '@/store/session'

const STEPS = [
  ['plans', 'repeat'],
  ['mail', 'mail'],
  ['records', 'lock'],
] as const

export function ClosureBody(): ReactElement {
  const { t } = useTranslation('account')
  const format = useFormat()
  const go = useGo()
  const rooted = useRooted()
  const { status, blockers, valueCzk, maskedIban } =
    useSuspenseQuery(closureQuery).data
  const hasMoney = Number(valueCzk) > 0
  const closing = useConfirmedRequest(
    (_: null, { confirmation }) => closeAccount(confirmation!),
    async reply => {
      if (reply.status !== 'closed') return
      await endSession()
      // After the screen has gone, as it takes its own toasts with it.
      setTimeout(() => toast.success(t('closure.closed')))
    }
  )
  const footer =
    blockers.length > 0 ? (
      <Button label={t('messages.write')} onPress={() => go.to('Messages')} />
    ) : (
      status === 'open' && (
        <Button
          label={t('closure.submit')}
          variant="danger"
          needsNetwork
          disabled={hasMoney && rooted}
          busy={closing.busy}
          onPress={() => closing.send(null, t('closure.purpose'))}
        />
      )
    )
  return (
    <Page title={t('closure.title')} plain footer={footer}>
      <Section>
        <OfflineBanner />
        <RootedBanner />
        {blockers.map(({ code, message }) => (
          <Banner key={code} tone="warning" message={message} />
        ))}
        {status === 'closing' && (
          <Banner
            title={t('underWay.closure.label')}
            message={t('closure.underWay')}
          />
        )}
        <Text variant="heading" level={2}>
          {t('closure.what')}
        </Text>
        <Column gap="none">
          {hasMoney && (
            <ListRow
              icon="withdrawal"
              label={t('closure.money.label', {
                amount: format.money(valueCzk),
              })}
              hint={t('closure.money.hint', {
                iban: maskedIban?.replaceAll(' ', '\u00a0'),
              })}
            />
          )}
          {STEPS.map(([step, icon]) => (
            <ListRow
              key={step}
              icon={icon}
              label={t(`closure.${step}.label`)}
              hint={t(`closure.${step}.hint`)}
            />
          ))}
        </Column>
      </Section>
    </Page>
  )
}
