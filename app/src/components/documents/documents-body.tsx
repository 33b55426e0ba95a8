import { useMutation, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { acceptDocuments } from '@/lib/api/own-account'
import { refreshAll } from '@/lib/queries/client'
import { aboutQuery, acceptancesQuery } from '@/lib/queries/own-account'
import { toast } from '@/lib/toast'

import { DocumentRow } from './document-row'
import { FundDocuments } from './fund-documents'

export function DocumentsBody(): ReactElement {
  const { t } = useTranslation('account')
  const { documents } = useSuspenseQuery(aboutQuery).data
  const accepted = useSuspenseQuery(acceptancesQuery).data.items
  const unread = documents.filter(
    ({ id, isin }) => !isin && !accepted.some(known => known.id === id)
  )
  const accept = useMutation({
    mutationFn: () => acceptDocuments(unread.map(({ id }) => id)),
    onSuccess: async () => {
      await refreshAll()
      toast.success(t('documents.done'))
    },
  })
  return (
    <Page
      title={t('documents.title')}
      footer={
        unread.length > 0 && (
          <Button
            label={t('documents.accept')}
            busy={accept.isPending}
            needsNetwork
            onPress={() => accept.mutate()}
          />
        )
      }
    >
      {unread.length > 0 && (
        <Section
          title={t('documents.unread')}
          hint={t('documents.unreadHint')}
          gap="none"
        >
          {unread.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Section>
      )}
      {accepted.length > 0 && (
        <Section title={t('documents.accepted')} gap="none">
          {accepted.map(({ acceptedAt, ...document }) => (
            <DocumentRow
              key={document.id}
              document={document}
              acceptedAt={acceptedAt}
            />
          ))}
        </Section>
      )}
      <FundDocuments documents={documents} />
    </Page>
  )
}
