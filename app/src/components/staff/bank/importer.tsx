import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  IMPORT_KINDS,
  type ImportKind,
  MAX_IMPORT_BYTES,
} from '@autoinvest/contract/import-kinds'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { ChoiceChips } from '@/components/common/chips'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { chooseFile } from '@/components/staff/choose-file'
import { May } from '@/components/staff/may'
import { ApiError, messageOf } from '@/lib/api/errors'
import { previewImport } from '@/lib/api/staff-bank'

import { ImportPreview, type Previewed } from './import-preview'

export function Importer(): ReactElement {
  const { t } = useTranslation('staffBank')
  const [kind, setKind] = useState<ImportKind>('bank')
  const [importing, setImporting] = useState(false)
  const preview = useMutation({
    async mutationFn(file: File): Promise<Previewed> {
      if (file.size > MAX_IMPORT_BYTES) {
        const megabytes = MAX_IMPORT_BYTES / 1_000_000
        throw new ApiError('refused', t('imports.tooLarge', { megabytes }))
      }
      // Kept, so that what is imported is what was previewed.
      const bytes = await file.arrayBuffer()
      const report = await previewImport(kind, bytes)
      return { kind, name: file.name, bytes, report }
    },
  })

  function changeKind(next: ImportKind): void {
    if (importing) return
    setKind(next)
    preview.reset()
  }

  return (
    <>
      <Section title={t('imports.kind')}>
        <ChoiceChips
          label={t('imports.kind')}
          value={kind}
          onChange={changeKind}
          options={IMPORT_KINDS.map(value => ({
            value,
            label: t(`imports.kinds.${value}`),
          }))}
        />
        <Text color="secondary">{t(`imports.hints.${kind}`)}</Text>
        <Row>
          <May does="import.applied">
            <Button
              label={t('imports.choose')}
              icon="upload"
              variant={preview.data ? 'quiet' : 'primary'}
              compact
              needsNetwork
              busy={preview.isPending}
              disabled={importing}
              onPress={() => chooseFile(preview.mutate)}
            />
          </May>
        </Row>
        {preview.error && (
          <Banner
            tone="danger"
            title={t('imports.failed', { name: preview.variables.name })}
            message={messageOf(preview.error)}
          />
        )}
      </Section>
      {preview.data && (
        <ImportPreview
          key={preview.submittedAt}
          file={preview.data}
          onImporting={setImporting}
        />
      )}
    </>
  )
}
