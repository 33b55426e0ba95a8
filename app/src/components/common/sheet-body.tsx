import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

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
  const { space } = useTheme()
  return (
    <Column gap="lg" style={{ padding: space.xl }}>
      <Row>
        <Text variant="heading" level={2} grow>
          {title}
        </Text>
        <View style={{ margin: -10 }}>
          <IconButton
            icon="close"
            color="secondary"
            label={t('close')}
            onPress={onClose}
          />
        </View>
      </Row>
      {children}
    </Column>
  )
}
