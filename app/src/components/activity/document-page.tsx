import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, IconButton } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useFileAction } from '@/hooks/use-file-action'
import { useFormat } from '@/hooks/use-format'
import {
  canShareFiles,
  type NamedFile,
  saveFile,
  shareFile,
} from '@/lib/device/files'
import { fileQuery } from '@/lib/queries/activity'

import { PdfView } from './pdf-view'

interface Props {
  title: string
  fileUrl: string
  fileName: string
}

/** A PDF, to read and to share. */
export function DocumentPage({
  title,
  fileUrl,
  fileName,
}: Props): ReactElement {
  const { t } = useTranslation('activity')
  const { language } = useFormat()
  const { busy, run } = useFileAction()
  const { data: bytes } = useSuspenseQuery(fileQuery(fileUrl, language))
  const file = useMemo<NamedFile>(
    () => ({ name: fileName, type: 'application/pdf', bytes }),
    [bytes, fileName]
  )
  const shares = canShareFiles()
  return (
    <Page
      title={title}
      scroll={false}
      full
      actions={
        <IconButton
          icon={shares ? 'share' : 'download'}
          label={t(shares ? 'file.share' : 'file.download')}
          disabled={busy}
          onPress={() => void run(() => shareFile(file))}
        />
      }
    >
      <PdfView
        file={file}
        title={title}
        fallback={
          <Section>
            <EmptyState
              icon="document"
              title={t('file.ready')}
              hint={t('file.openElsewhere')}
            >
              <Button
                label={t('file.save')}
                icon="download"
                busy={busy}
                onPress={() => run(() => saveFile(file))}
              />
            </EmptyState>
          </Section>
        }
      />
    </Page>
  )
}
