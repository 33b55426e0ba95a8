import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { space } from '@autoinvest/contract/tokens'

import { IconButton } from './button'
import { Column, Row } from './layout'
import { Text } from './text'

export interface SheetProps {
  visible: boolean
  title: string
  onClose: () => void
  children?: ReactNode
}

/** The title, the close button and the content of a sheet or a dialog. */
export function SheetBody({
  title,
  onClose,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation()
  return (
    <Padded gap="lg">
      <Row>
        <Text variant="heading" level={2} grow>
          {title}
        </Text>
        <Corner>
          <IconButton
            icon="close"
            color="secondary"
            label={t('close')}
            onPress={onClose}
          />
        </Corner>
      </Row>
      {children}
    </Padded>
  )
}

const Padded = styled(Column)`
  padding: ${space.xl}px;
`

const Corner = styled.View`
  margin: -10px;
`
