import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { Brand } from '@/components/common/brand'
import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'

import { WelcomePicture } from './welcome-picture'

/** Stands beside the sign-in and registration forms in a wide window. */
export function GuestPanel(): ReactElement {
  const { t } = useTranslation('home')
  return (
    <Panel role="complementary">
      <Brand />
      <Column gap="xl" grow justify="center">
        <WelcomePicture height={240} />
        <Column gap="sm">
          <Text variant="title">{t('welcome.headline')}</Text>
          <Text color="secondary">{t('welcome.lead')}</Text>
        </Column>
      </Column>
    </Panel>
  )
}

const Panel = styled.View`
  width: 36%;
  max-width: 520px;
  padding: 24px 40px;
  overflow: hidden;
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`
