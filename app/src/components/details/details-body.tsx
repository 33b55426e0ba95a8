import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { detailsQuery } from '@/lib/queries/own-account'

import { WaitingEmail } from './waiting-email'

export function DetailsBody(): ReactElement {
  const { t } = useTranslation('account')
  const format = useFormat()
  const go = useGo()
  const { data } = useSuspenseQuery(detailsQuery)
  const { identity, change, newEmail } = data
  return (
    <Page title={t('details.title')}>
      <Section title={t('details.contact')} gap="none">
        <OfflineBanner />
        {newEmail && <WaitingEmail {...newEmail} />}
        <ListRow
          label={t('email.label')}
          hint={data.email}
          onPress={() => go.to('ChangeEmail')}
        />
        <ListRow
          label={t('phone.label')}
          hint={data.phone}
          onPress={() => go.to('ChangePhone')}
        />
        {identity && (
          <ListRow
            label={t('address.label')}
            hint={identity.address}
            onPress={() => go.to('ChangeAddress')}
          />
        )}
      </Section>
      <Section title={t('document.title')} gap="none">
        {change && (
          <Banner
            tone={change.rejection ? 'warning' : 'info'}
            message={
              change.rejection
                ? t('document.rejected', { reason: change.rejection })
                : t('document.waiting', { name: change.fullName })
            }
          />
        )}
        {identity ? (
          <>
            <ListRow
              label={t('document.name')}
              hint={identity.fullName}
              onPress={() => go.to('ChangeDocument')}
            />
            <ListRow
              label={t('document.label')}
              hint={`${identity.maskedDocument} · ${
                identity.expiresOn
                  ? t('document.until', { day: format.day(identity.expiresOn) })
                  : t('document.noExpiry')
              }`}
              onPress={() => go.to('ChangeDocument')}
            />
            <ListRow
              label={t('declaration.title')}
              hint={t('declaration.summary')}
              onPress={() => go.to('Declaration')}
            />
          </>
        ) : (
          <ListRow
            label={t('details.identity')}
            hint={t('details.identityHint')}
            onPress={() => go.to('Identity')}
          />
        )}
      </Section>
    </Page>
  )
}
