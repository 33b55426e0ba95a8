import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { ImportReport } from '@autoinvest/contract/imports'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { SwitchRow } from '@/components/common/switch-row'
import { isWorthRetrying, messageOf } from '@/lib/api/errors'
import { applyImport } from '@/lib/api/staff-bank'
import { refreshAll } from '@/lib/queries/client'

import { Narrow } from './cells'
import { ImportCounts, ImportSample } from './import-summary'

export interface Previewed {
  kind: ImportKind
  name: string
  bytes: ArrayBuffer
  report: ImportReport
}

interface Props {
  file: Previewed
  onImporting: (importing: boolean) => void
}

/** What a file would do, the button that does it, and then what it did. */
export function ImportPreview({ file, onImporting }: Props): ReactElement {
  const { t } = useTranslation('staffBank')
  const { kind, name, bytes, report } = file
  const [ownAccount, setOwnAccount] = useState(false)
  // After a lost reply the file may have been stored, whatever comes next.
  const [replyLost, setReplyLost] = useState(false)
  const apply = useMutation({
    mutationFn: () => applyImport(kind, bytes, ownAccount),
    onMutate: () => onImporting(true),
    onError: error => setReplyLost(replyLost || isWorthRetrying(error)),
    onSettled() {
      onImporting(false)
      void refreshAll()
    },
  })

  if (apply.data)
    return (
      <Section>
        <Banner tone="success" message={t('imports.done', { name })} />
        <ImportCounts report={apply.data} />
      </Section>
    )

  const hasNews =
    report.hasBalances ||
    report.added + report.changed + report.queued + report.debits > 0
  const hint = t(hasNews ? 'imports.notYet' : 'imports.nothingNew')
  return (
    <>
      <Section
        title={t('imports.preview', { name })}
        hint={replyLost || apply.isPending ? undefined : hint}
      >
        <ImportCounts report={report} />
        {hasNews && report.namesNoAccount && (
          <Narrow>
            <SwitchRow
              label={t('imports.ownAccount')}
              hint={t('imports.ownAccountHint')}
              value={ownAccount}
              onChange={setOwnAccount}
            />
          </Narrow>
        )}
        {replyLost && (
          <Banner tone="warning" message={t('imports.replyLost')} />
        )}
        {apply.error && !isWorthRetrying(apply.error) && (
          <Banner
            tone="danger"
            title={t('imports.failed', { name })}
            message={messageOf(apply.error)}
          />
        )}
        {hasNews && (
          <Row>
            <Button
              label={t('imports.apply')}
              compact
              needsNetwork
              busy={apply.isPending}
              disabled={report.namesNoAccount && !ownAccount}
              onPress={() => apply.mutate()}
            />
          </Row>
        )}
      </Section>
      <Section title={t('imports.sample')}>
        <ImportSample report={report} />
      </Section>
    </>
  )
}
