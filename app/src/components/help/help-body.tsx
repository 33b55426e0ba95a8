import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { useGo } from '@/hooks/use-go'
import { useAppSelector } from '@/hooks/use-store'

import { ContactRows } from './contact-rows'

const TOPICS = [
  'lose',
  'fall',
  'what',
  'cost',
  'deposit',
  'symbol',
  'withdraw',
  'pause',
  'tax',
  'mailbox',
  'stranger',
  'complain',
] as const

function Question({ topic }: { topic: (typeof TOPICS)[number] }): ReactElement {
  const { t } = useTranslation('account')
  const [open, setOpen] = useState(false)
  const question = t(`help.${topic}.question`)
  return (
    <>
      <ListRow label={question} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={question} onClose={() => setOpen(false)}>
        <Text>{t(`help.${topic}.answer`)}</Text>
      </Sheet>
    </>
  )
}

export function HelpBody(): ReactElement {
  const { t } = useTranslation('account')
  const go = useGo()
  const signedIn = useAppSelector(state => state.session.signedIn)
  return (
    <Page
      title={t('help.title')}
      footer={
        signedIn && (
          <Button
            label={t('messages.write')}
            onPress={() => go.to('Messages')}
          />
        )
      }
    >
      <Section title={t('help.questions')} gap="none">
        {TOPICS.map(topic => (
          <Question key={topic} topic={topic} />
        ))}
      </Section>
      <Section title={t('details.contact')} gap="none">
        <ContactRows />
        <ListRow label={t('about.title')} onPress={() => go.to('About')} />
      </Section>
    </Page>
  )
}
