import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import { useWide } from '@/hooks/use-wide'

import { IconButton } from './button'
import { Row } from './layout'
import { Text } from './text'

interface Props {
  title: string
  /** Drawn in place of the title. */
  folded?: ReactNode
  onBack?: () => void
  children?: ReactNode
}

export function PageHeader({
  title,
  folded,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation()
  const { space } = useTheme()
  const wide = useWide()
  const edge = wide ? 0 : space.xs
  const inset = wide || onBack ? 0 : space.md
  const topLevel = onBack ? 'heading' : 'subtitle'
  return (
    <Row
      gap="xs"
      style={{ minHeight: wide ? 76 : 52, paddingHorizontal: edge }}
    >
      {onBack && (
        <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />
      )}
      <View style={{ flex: 1, paddingLeft: inset, paddingVertical: space.xs }}>
        {folded ??
          (title !== '' && (
            <Text
              variant={wide ? 'title' : topLevel}
              level={1}
              numberOfLines={2}
            >
              {title}
            </Text>
          ))}
      </View>
      {children}
    </Row>
  )
}
