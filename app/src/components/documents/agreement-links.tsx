import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { DealerDocument } from '@autoinvest/contract/documents'
import { space } from '@autoinvest/contract/tokens'

import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'

interface Props {
  agreements: DealerDocument[]
}

/** What registering accepts. */
export function AgreementLinks({ agreements }: Props): ReactNode {
  const { t } = useTranslation('account')
  const format = useFormat()
  const go = useGo()
  if (agreements.length === 0) return null
  return (
    <Column gap="none">
      <Text variant="small" color="secondary">
        {t('documents.byContinuing')}
      </Text>
      <Links>
        {agreements.map(({ id, kind, status, validFrom }) => {
          const name = t(`documents.kinds.${kind}`)
          const day = format.day(validFrom)
          return (
            <Button
              key={id}
              label={
                status === 'coming' ? t('documents.from', { name, day }) : name
              }
              variant="link"
              compact
              onPress={() => go.to('Document', { id })}
            />
          )
        })}
        <Button
          label={t('documents.aboutFunds')}
          variant="link"
          compact
          onPress={() => go.to('About')}
        />
      </Links>
    </Column>
  )
}

const Links = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${space.lg}px;
`
