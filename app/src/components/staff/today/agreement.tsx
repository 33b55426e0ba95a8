import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { reconciliationQuery } from '@/lib/queries/reconciliation'

/** Red while the books differ from the bank, the broker or the custodian. */
export function Agreement(): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  const { language } = useFormat()
  const { openPage } = useConsole()
  const { differences } = useSuspenseQuery(reconciliationQuery).data
  if (differences.length === 0)
    return <Banner tone="success" message={t('agree')} />
  const kinds = new Set(differences.map(({ title }) => title[language]))
  return (
    <Banner
      tone="danger"
      title={t('open', { count: differences.length })}
      message={[...kinds].join(', ')}
    >
      <Row>
        <Button
          label={t('show')}
          compact
          onPress={() => openPage('reconciliation')}
        />
      </Row>
    </Banner>
  )
}
