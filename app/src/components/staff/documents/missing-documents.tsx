import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { useConsole } from '@/hooks/use-console'
import { useDocumentName } from '@/hooks/use-document-name'
import { shelfQuery } from '@/lib/queries/staff-documents'

export function MissingDocuments(): ReactNode {
  const { t } = useTranslation('staffAccount')
  const { openPage } = useConsole()
  const nameOf = useDocumentName()
  const { missing = [], missingSettings = [] } = useQuery(shelfQuery).data ?? {}
  const lines = [
    ...missing.map(nameOf),
    ...missingSettings.map(name => t('documents.setting', { name })),
  ]
  if (lines.length === 0) return null
  return (
    <Section>
      <Banner
        tone="warning"
        title={t('documents.missing')}
        message={lines.join('\n')}
      >
        {missing.length > 0 && (
          <Button
            label={t('documents.title')}
            variant="quiet"
            compact
            onPress={() => openPage('documents')}
          />
        )}
      </Banner>
    </Section>
  )
}
