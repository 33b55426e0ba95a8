import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled, { useTheme } from 'styled-components/native'

import { Icon } from '@/components/common/icon'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { haptics } from '@/lib/device/haptics'

import type { Destination } from './side-navigation'

interface Props {
  destinations: Destination[]
}

export function TabBar({ destinations }: Props): ReactElement {
  const { t } = useTranslation()
  const { size } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <Bar
      role="tablist"
      aria-label={t('tabs.label')}
      style={{ paddingBottom: bottom }}
    >
      {destinations.map(({ label, icon, current, onPress }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={current}
          onPress={() => {
            haptics.tick()
            onPress()
          }}
          style={{
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            gap: 2,
            minHeight: size.tabBar,
          }}
        >
          <Icon name={icon} color={current ? 'text' : 'idle'} bold={current} />
          <Text
            variant="caption"
            color={current ? 'text' : 'idle'}
            bold={current}
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </Bar>
  )
}

const Bar = styled.View`
  flex-direction: row;
  background-color: ${({ theme }) => theme.colors.section};
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`
