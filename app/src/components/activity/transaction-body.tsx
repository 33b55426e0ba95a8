import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Boundary } from '@/components/common/boundary'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'

import { TransactionDetail, useFollow } from './transaction-detail'

/** One row on a page of its own, as a notice or a mail opens it. */
export function TransactionBody({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('activity')
  const follow = useFollow()
  return (
    <Page title={t('detail.title')} plain refreshable>
      <Section>
        <Boundary>
          <TransactionDetail id={id} onFollow={follow} />
        </Boundary>
      </Section>
    </Page>
  )
}
