import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { ClientFile as File } from '@autoinvest/contract/staff-clients'

import { Banner } from '@/components/common/banner'
import { Boundary } from '@/components/common/boundary'
import { Page } from '@/components/common/page'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { AlertList } from '@/components/staff/compliance/alert-list'
import { RestrictionList } from '@/components/staff/compliance/restriction-list'
import { Table } from '@/components/staff/table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { staffApi } from '@/lib/api/staff'
import { inFours } from '@/lib/utils/iban'

import { AnswersSection } from './answers-section'
import { ContactSection } from './contact-section'
import { HistorySection } from './history-section'
import { NewDetails } from './new-details'
import { ReviewSection } from './review-section'

function Identity({ identity, newIban, kycStatus }: File): ReactElement {
  const { t } = useTranslation('staffClients')
  const format = useFormat()
  return (
    <>
      <DetailRow label={t('check')} value={t(`kyc.${kycStatus}`)} />
      {identity && (
        <>
          <DetailRow label={t('name')} value={identity.fullName} />
          <DetailRow
            label={t('birthNumber')}
            value={identity.birthNumber.replace(/^\d{6}/, '$&/')}
          />
          {identity.birthDate ? (
            <DetailRow
              label={t('birthDate')}
              value={format.day(identity.birthDate)}
            />
          ) : (
            <Banner tone="warning" message={t('doubtfulBirth')} />
          )}
          <DetailRow label={t('document')} value={identity.idDocNumber} />
          <DetailRow label={t('address')} value={identity.address} />
          <DetailRow label={t('iban')} value={inFours(identity.iban)} />
          {newIban && (
            <DetailRow label={t('newIban')} value={inFours(newIban)} strong />
          )}
          {identity.rejection && (
            <DetailRow label={t('rejection')} value={identity.rejection} />
          )}
        </>
      )}
    </>
  )
}

export function ClientFile({ id }: { id: string }): ReactElement {
  const { back } = useConsole()
  const { t } = useTranslation('staffClients')
  const format = useFormat()
  // Each read is an entry in the audit trail, so there is one for each look.
  const { data: client } = useSuspenseQuery({
    queryKey: ['staff', 'client', id],
    queryFn: () => staffApi.get(`/staff/clients/${id}`),
    staleTime: 'static',
    gcTime: 0,
  })
  return (
    <Page title={client.identity?.fullName ?? client.email} onBack={back}>
      <Section title={t('identity')} hint={t('audited')} gap="none">
        <Identity {...client} />
        <NewDetails {...client} />
      </Section>
      {client.reviews.map(review => (
        <ReviewSection key={review.queue} {...review} />
      ))}
      <Boundary>
        <RestrictionList {...client} />
      </Boundary>
      <AlertList clientId={id} />
      <Section title={t('account')} gap="none">
        <DetailRow
          label={t('email')}
          value={
            <Address variant="strong" align="right" selectable>
              {client.email}
            </Address>
          }
        />
        <DetailRow label={t('phone')} value={client.phone} />
        <DetailRow label={t('since')} value={format.day(client.createdAt)} />
        <DetailRow
          label={t('riskScore')}
          value={client.riskScore ?? t('noScore')}
        />
      </Section>
      <ContactSection {...client} />
      <Section title={t('goals')}>
        {Number(client.owedCzk) > 0 && (
          <Banner
            tone="warning"
            message={t('owed', { amount: format.money(client.owedCzk) })}
          />
        )}
        <Table
          label={t('goals')}
          items={client.goals}
          keyOf={goal => goal.id}
          empty={t('noGoals')}
          columns={[
            { title: t('goal'), cell: goal => goal.name },
            { title: t('symbol'), cell: goal => goal.variableSymbol },
            { title: t('state'), cell: goal => t(`goalState.${goal.status}`) },
            {
              title: t('value'),
              right: true,
              cell: goal => format.money(goal.valueCzk, { places: 'exact' }),
            },
          ]}
        />
      </Section>
      <HistorySection clientId={id} />
      <AnswersSection {...client} />
    </Page>
  )
}

const Address = styled(Text)`
  min-width: 0;
`
