import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import { size } from '@autoinvest/contract/tokens'

import { Icon } from '@/components/common/icon'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { haptics } from '@/lib/device/haptics'
import { paint } from '@/lib/theme'

import type { Destination } from './side-navigation'

interface Props {
  destinations: Destination[]
}

export function TabBar({ destinations }: Props): ReactElement {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  return (
    <Bar
      role="tablist"
      aria-label={t('tabs.label')}
      style={{ paddingBottom: bottom }}
    >
      {destinations.map(({ label, icon, current, onPress }) => (
        <Tab
          key={label}
          role="tab"
          aria-selected={current}
          onPress={() => {
            haptics.tick()
            onPress()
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
        </Tab>
      ))}
    </Bar>
  )
}

const Bar = styled.View`
  flex-direction: row;
  background-color: ${paint('section')};
  border-top-width: 1px;
  border-color: ${paint('divider')};
`

const Tab = styled(Tappable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: ${size.tabBar}px;
`
