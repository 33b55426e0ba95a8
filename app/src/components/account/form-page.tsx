import type { ReactElement, ReactNode } from 'react'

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

/** Fields over one pinned button, with the server's refusal beside that button. */
export function FormPage({
  top,
  lead,
  submitLabel,
  submission: { submit, busy, refusal },
  footer,
  children,
  ...page
}: Props): ReactElement {
  return (
    <Page
      {...page}
      plain
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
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
      </Section>
    </Page>
  )
}
