import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useIsSandbox } from '@/hooks/data/use-sandbox'
import { useGo } from '@/hooks/use-go'
import { useSignedIn } from '@/hooks/use-store'

interface Props {
  email: string
  onAgain: () => void
}

export function ResetLinkSent({ email, onAgain }: Props): ReactElement {
  const { t } = useTranslation(['auth', 'common'])
  const go = useGo()
  const signedIn = useSignedIn()
  const sandbox = useIsSandbox()
  return (
    <Page title={t('forgot.title')} plain>
      <Section>
        <EmptyState
          icon="mail"
          title={t('forgot.sent')}
          hint={t('forgot.sentHint', { email })}
        >
          <Button
            label={t('common:done')}
            onPress={() => (signedIn ? go.back() : go.backTo('SignIn'))}
          />
          <Button label={t('forgot.again')} variant="link" onPress={onAgain} />
        </EmptyState>
        {sandbox && (
          <Banner tone="neutral" icon="flask" message={t('forgot.sandbox')} />
        )}
      </Section>
    </Page>
  )
}
