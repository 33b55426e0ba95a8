import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Input } from '@/components/common/text-field'
import { useConsole } from '@/hooks/use-console'

import { AuditTable } from './audit-table'

export function AuditTrail(): ReactElement {
  const { t } = useTranslation('staff')
  const { params, setParams, openItem } = useConsole()
  const { q = '', clientId } = params
  const [typed, setTyped] = useState(q)
  const setQ = (text: string): void => setParams({ q: text || undefined })
  return (
    <Section>
      <Input
        kind="search"
        icon="search"
        label={t('audit.search')}
        hint={t('audit.hint')}
        maxLength={254}
        value={typed}
        onChangeText={text => {
          setTyped(text)
          if (text === '') setQ('')
        }}
        onSubmit={() => setQ(typed)}
      />
      {clientId && (
        <Banner message={t('audit.oneClient')}>
          <Row gap="sm" wrap>
            <Button
              label={t('audit.openClient')}
              variant="quiet"
              compact
              onPress={() => openItem(clientId, 'clients')}
            />
            <Button
              label={t('audit.showAll')}
              variant="quiet"
              compact
              onPress={() => setParams({ clientId: undefined })}
            />
          </Row>
        </Banner>
      )}
      <AuditTable q={q} clientId={clientId} />
    </Section>
  )
}
