import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type CorrectionDryRun,
  type Mended,
  newCorrection,
} from '@autoinvest/contract/corrections'

import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { DraftGuard } from '@/components/staff/draft'
import { May } from '@/components/staff/may'
import { waitsForColleague } from '@/lib/api/staff'
import {
  makeCorrection,
  tryCorrection,
  type TypedCorrection,
} from '@/lib/api/staff-corrections'

import { DryRun } from './dry-run'
import { FiguresDialog } from './figures-dialog'
import { useMendText } from './use-mend-text'

const KINDS = ['close', 'rate', 'split'] as const

/** A correction can be made only from its dry run. */
export function NewCorrection(): ReactElement {
  const { t } = useTranslation('staffCorrections')
  const mendText = useMendText()
  const [open, setOpen] = useState<Mended['kind']>()
  const [tried, setTried] = useState<{
    typed: TypedCorrection
    run: CorrectionDryRun
  }>()

  async function make(typed: TypedCorrection): Promise<void> {
    try {
      await makeCorrection(typed)
      setTried(undefined)
    } catch (error) {
      if (waitsForColleague(error)) setTried(undefined)
      throw error
    }
  }

  return (
    <May does="correction.close">
      {tried ? (
        <Section
          title={t('dryRun.title')}
          hint={`${tried.run.name}: ${mendText(tried.run)}`}
        >
          <DryRun {...tried.run} />
          <Row gap="sm" wrap>
            <ActionButton
              variant="primary"
              label={t('make.label')}
              title={t('make.label')}
              message={t('make.message')}
              done={t('make.done')}
              action={() => make(tried.typed)}
            />
            <Button
              compact
              variant="quiet"
              label={t('dryRun.change')}
              onPress={() => setOpen(tried.run.kind)}
            />
            <Button
              compact
              variant="quiet"
              label={t('dryRun.discard')}
              onPress={() => setTried(undefined)}
            />
          </Row>
          {!open && <DraftGuard unsaved />}
        </Section>
      ) : (
        <Section title={t('new.title')} hint={t('new.hint')}>
          <Row gap="sm" wrap>
            {KINDS.map(kind => (
              <Button
                key={kind}
                compact
                variant="quiet"
                label={t(`kinds.${kind}.title`)}
                onPress={() => setOpen(kind)}
              />
            ))}
          </Row>
        </Section>
      )}
      {open && (
        <FiguresDialog<TypedCorrection>
          kind={open}
          schema={newCorrection}
          start={tried?.typed}
          confirmLabel={t('dryRun.start')}
          done={t('dryRun.done')}
          action={async typed =>
            setTried({ typed, run: await tryCorrection(typed) })
          }
          onClose={() => setOpen(undefined)}
        />
      )}
    </May>
  )
}
