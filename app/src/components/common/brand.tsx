import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import styled, { useTheme } from 'styled-components/native'

import { mark } from '@autoinvest/contract/tokens'

import { Row } from './layout'
import { Text } from './text'

/** The product's mark and name. */
export function Brand(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Shrinking gap="sm">
      <View aria-hidden>
        <Svg width={28} height={28} viewBox={`0 0 ${mark.size} ${mark.size}`}>
          <Rect
            width={mark.size}
            height={mark.size}
            rx={12}
            fill={colors.button}
          />
          <Path d={mark.path} fill={colors.onButton} />
        </Svg>
      </View>
      <Text variant="strong">{t('appName')}</Text>
    </Shrinking>
  )
}

const Shrinking = styled(Row)`
  flex-shrink: 1;
`
