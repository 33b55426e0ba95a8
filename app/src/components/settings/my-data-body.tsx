import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useConfirmation } from '@/hooks/use-confirmation'
import { useFileAction } from '@/hooks/use-file-action'
import { downloadMyData } from '@/lib/api/own-account'
import { saveFile } from '@/lib/device/files'

export function MyDataBody(): ReactElement {
  const { t } = useTranslation('account')
  const confirm = useConfirmation()
  const { busy, run } = useFileAction()
  async function download(): Promise<void> {
    const confirmation = await confirm(t('data.purpose'))
    if (!confirmation) return
    await run(async () => {
      const bytes = await downloadMyData(confirmation)
      await saveFile({ name: t('data.file'), type: 'application/zip', bytes })
    })
  }
  return (
    <Page
      title={t('data.title')}
      plain
      footer={
        <Button
          label={t('data.download')}
          icon="download"
          busy={busy}
          needsNetwork
          onPress={download}
        />
      }
    >
      <Section>
        <OfflineBanner />
        <Text>{t('data.lead')}</Text>
        <Text color="secondary">{t('data.care')}</Text>
      </Section>
    </Page>
  )
}
