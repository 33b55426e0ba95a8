import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type DealerDocument,
  DOCUMENT_NOTICE_DAYS,
  type DocumentSubject,
  MAX_DOCUMENT_MB,
} from '@autoinvest/contract/documents'

import { Button } from '@/components/common/button'
import { DateField } from '@/components/common/date-field'
import { Section } from '@/components/common/section'
import { ActionDialog } from '@/components/staff/action-button'
import { chooseFile } from '@/components/staff/choose-file'
import { DownloadButton } from '@/components/staff/download-button'
import { May } from '@/components/staff/may'
import { Table } from '@/components/staff/table'
import { useDocumentName } from '@/hooks/use-document-name'
import { useFormat } from '@/hooks/use-format'
import { staffApi } from '@/lib/api/staff'
import { shelfQuery } from '@/lib/queries/staff-documents'

type Line = DocumentSubject & Partial<DealerDocument>

interface Upload extends DocumentSubject {
  file: File
}

function UploadDialog({
  file,
  onClose,
  ...subject
}: Upload & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('staffAccount')
  const nameOf = useDocumentName()
  const [validFrom, setValidFrom] = useState('')
  const { kind, isin } = subject
  return (
    <ActionDialog
      title={nameOf(subject)}
      message={t(isin ? 'documents.fundHint' : 'documents.noticeHint', {
        file: file.name,
      })}
      confirmLabel={t('documents.publish')}
      done={t('documents.published')}
      onClose={onClose}
      action={async () =>
        staffApi.upload('/staff/documents', await file.arrayBuffer(), {
          kind,
          isin: isin ?? undefined,
          validFrom,
        })
      }
    >
      <DateField
        label={t('documents.validFrom')}
        hint={t('documents.validFromHint')}
        value={validFrom}
        onChange={setValidFrom}
      />
    </ActionDialog>
  )
}

export function DocumentShelf(): ReactElement {
  const { t } = useTranslation('staffAccount')
  const format = useFormat()
  const nameOf = useDocumentName()
  const { documents, missing } = useSuspenseQuery(shelfQuery).data
  const [upload, setUpload] = useState<Upload | null>(null)
  const limits = { days: DOCUMENT_NOTICE_DAYS, size: MAX_DOCUMENT_MB }
  return (
    <Section hint={t('documents.hint', limits)} title={t('documents.versions')}>
      <Table<Line>
        label={t('documents.title')}
        items={[...missing, ...documents]}
        keyOf={line => line.id ?? line.isin ?? line.kind}
        empty={null}
        columns={[
          { title: t('documents.name'), flex: 3, cell: nameOf },
          {
            title: t('documents.version'),
            flex: 0.7,
            cell: ({ version }) => String(version ?? '–'),
          },
          {
            title: t('documents.validFrom'),
            cell: ({ validFrom }) => (validFrom ? format.day(validFrom) : '–'),
          },
          {
            title: t('documents.state'),
            cell: ({ status = 'missing' as const, placeholder }) =>
              t(`documents.states.${placeholder ? 'placeholder' : status}`),
          },
        ]}
        actionsFlex={2.4}
        actions={line => (
          <>
            {line.id && (
              <DownloadButton
                label="PDF"
                path={`/documents/${line.id}/file`}
                fileName={`${line.isin ?? line.kind}-v${line.version}.pdf`}
              />
            )}
            {line.status !== 'former' && (
              <May does="document.published">
                <Button
                  label={t('documents.upload')}
                  aria-label={`${t('documents.upload')}: ${nameOf(line)}`}
                  variant="quiet"
                  compact
                  onPress={() =>
                    chooseFile(file => setUpload({ ...line, file }))
                  }
                />
              </May>
            )}
          </>
        )}
      />
      {upload && <UploadDialog {...upload} onClose={() => setUpload(null)} />}
    </Section>
  )
}
