import { type ReactElement, type ReactNode, useRef } from 'react'
import { type ScrollViewInstance, View } from 'react-native'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Page, type PageProps } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import type { Submission } from '@/hooks/use-submit'

interface Props extends Pick<
  PageProps,
  'title' | 'onBack' | 'footer' | 'children'
> {
  /** Above the lead, such as the progress of sign-up. */
  top?: ReactNode
  lead?: string
  submitLabel: string
  submission: Submission
}

/** Fields over one pinned button. A refusal scrolls with them, as large text would push the button away. */
export function FormPage({
  top,
  lead,
  submitLabel,
  submission: { submit, busy, refusal },
  footer,
  children,
  ...page
}: Props): ReactElement {
  const scroll = useRef<ScrollViewInstance>(null)
  return (
    <Page
      {...page}
      plain
      scrollRef={scroll}
      footer={
        <>
          <Button
            label={submitLabel}
            busy={busy}
            needsNetwork
            onPress={submit}
          />
          {footer}
        </>
      }
    >
      <Section>
        <OfflineBanner />
        {top}
        {lead && <Text color="secondary">{lead}</Text>}
        {children}
        {refusal && (
          <View
            onLayout={() => scroll.current?.scrollToEnd({ animated: false })}
          >
            <Banner tone="danger" message={refusal} />
          </View>
        )}
      </Section>
    </Page>
  )
}
