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
import { Column, Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { SwitchRow } from '@/components/common/switch-row'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import {
  ImportCounts,
  ImportSample,
} from '@/components/staff/bank/import-summary'
import { ApiError, messageOf } from '@/lib/api/errors'
import { sendImport } from '@/lib/api/staff-bank'
import { refreshAll } from '@/lib/queries/client'

function chooseFile(onChosen: (file: File) => void): void {
  const input = document.createElement('input')
  input.type = 'file'
  input.onchange = () => input.files?.[0] && onChosen(input.files[0])
  input.click()
}

export default function Imports(): ReactElement {
  const { t } = useTranslation('staffBank')
  const [kind, setKind] = useState<ImportKind>('bank')
  const [queueLookalikes, setQueueLookalikes] = useState(false)
  const apply = useMutation({
    mutationFn: (bytes: ArrayBuffer) =>
      sendImport(kind, bytes, 'apply', queueLookalikes),
    onSuccess: () => void refreshAll(),
  })
  const preview = useMutation({
    async mutationFn(file: File) {
      if (file.size > MAX_IMPORT_BYTES) {
        const megabytes = MAX_IMPORT_BYTES / 1_000_000
        throw new ApiError('refused', t('imports.tooLarge', { megabytes }))
      }
      // Kept, so that what is imported is what was previewed.
      const bytes = await file.arrayBuffer()
      return { bytes, report: await sendImport(kind, bytes, 'preview', false) }
    },
    onMutate() {
      apply.reset()
      setQueueLookalikes(false)
    },
  })

  function changeKind(next: ImportKind): void {
    if (apply.isPending) return
    setKind(next)
    preview.reset()
    apply.reset()
  }

  const name = preview.variables?.name
  const error = apply.error ?? preview.error
  const previewed = apply.data ? undefined : preview.data
  const {
    added = 0,
    changed = 0,
    queued = 0,
    lookalikes = 0,
  } = previewed?.report ?? {}
  const hasNews = added + changed + queued > 0 || queueLookalikes

  return (
    <Page title={t('imports.title')} full>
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
          <Button
            label={t('imports.choose')}
            icon="upload"
            variant={hasNews ? 'quiet' : 'primary'}
            compact
            needsNetwork
            busy={preview.isPending}
            disabled={apply.isPending}
            onPress={() => chooseFile(preview.mutate)}
          />
        </Row>
        {error && (
          <Banner
            tone="danger"
            title={t('imports.failed', { name })}
            message={messageOf(error)}
          />
        )}
      </Section>
      {apply.data && (
        <Section>
          <Banner tone="success" message={t('imports.done', { name })} />
          <ImportCounts report={apply.data} />
        </Section>
      )}
      {previewed && (
        <>
          <Section
            title={t('imports.preview', { name })}
            hint={t(hasNews ? 'imports.notYet' : 'imports.nothingNew')}
          >
            <ImportCounts report={previewed.report} />
            {lookalikes > 0 && (
              <Column style={{ maxWidth: 520 }}>
                <SwitchRow
                  label={t('imports.lookalikes', { number: lookalikes })}
                  hint={t('imports.lookalikesHint')}
                  value={queueLookalikes}
                  onChange={setQueueLookalikes}
                />
              </Column>
            )}
            {hasNews && (
              <Row>
                <Button
                  label={t('imports.apply')}
                  compact
                  needsNetwork
                  busy={apply.isPending}
                  onPress={() => apply.mutate(previewed.bytes)}
                />
              </Row>
            )}
          </Section>
          <Section title={t('imports.sample')}>
            <ImportSample report={previewed.report} />
          </Section>
        </>
      )}
    </Page>
  )
}
