import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import styled from 'styled-components/native'

import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'

interface Props extends PropsWithChildren {
  documents: boolean
}

/** The chosen row beside the list, or a word on what would be there. */
export function DetailPane({ documents, children }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const about = documents ? 'documents' : 'rows'
  return (
    <Pane>
      <ScrollView role="region" aria-label={t('detail.title')} tabIndex={0}>
        <Section>
          {children || (
            <EmptyState
              tone="neutral"
              icon={documents ? 'shield' : 'info'}
              title={t(`aside.${about}.title`)}
              hint={t(`aside.${about}.hint`)}
            />
          )}
        </Section>
      </ScrollView>
    </Pane>
  )
}

const Pane = styled.View`
  flex: 3;
`
