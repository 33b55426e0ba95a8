import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ActivityFilter } from '@autoinvest/contract/activity'
import type { Locale } from '@autoinvest/contract/text'

import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { useFileAction } from '@/hooks/use-file-action'
import { useFormat } from '@/hooks/use-format'
import { getCsv } from '@/lib/api/activity'
import { saveFile } from '@/lib/device/files'

interface Props {
  filter: ActivityFilter
  onClose: () => void
}

export function ExportSheet({ filter, onClose }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const { language } = useFormat()
  const { busy, run } = useFileAction()
  const other = language === 'cs' ? 'en' : 'cs'
  const save = (excel: Locale): Promise<void> =>
    run(async () => {
      await saveFile({
        name: t('export.fileName'),
        type: 'text/csv',
        bytes: await getCsv(filter, excel),
      })
      onClose()
    })
  return (
    <Sheet visible title={t('export.title')} onClose={onClose}>
      <Text color="secondary">{t('export.hint')}</Text>
      <Column gap="sm">
        <Button
          icon="download"
          label={t(`export.${language}`)}
          busy={busy}
          needsNetwork
          onPress={() => save(language)}
        />
        <Button
          variant="quiet"
          label={t(`export.${other}`)}
          disabled={busy}
          needsNetwork
          onPress={() => save(other)}
        />
      </Column>
    </Sheet>
  )
}
