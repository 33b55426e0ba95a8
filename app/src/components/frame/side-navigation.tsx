import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { radius, size, space } from '@autoinvest/contract/tokens'

import { Brand } from '@/components/common/brand'
import { Icon, type IconName } from '@/components/common/icon'
import { Column } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'
import { paint } from '@/lib/theme'

export interface Destination {
  label: string
  icon: IconName
  hint?: string
  /** Drawn at the right, such as a count. */
  badge?: ReactNode
  current: boolean
  onPress: () => void
}

interface Props {
  destinations: Destination[]
  footer?: ReactNode
}

export function SideNavigation({ destinations, footer }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Rail role="navigation" aria-label={t('tabs.label')}>
      <Top>
        <Brand />
      </Top>
      <List contentContainerStyle={{ flexGrow: 1 }}>
        {destinations.map(({ label, icon, hint, badge, current, onPress }) => (
          <Place
            key={label}
            role="link"
            aria-current={current ? 'page' : undefined}
            feedback="highlight"
            $current={current}
            onPress={onPress}
          >
            <Icon name={icon} size={20} color={current ? 'text' : 'idle'} />
            <Column gap="none" grow>
              <Text variant="strong" color={current ? 'text' : 'idle'}>
                {label}
              </Text>
              {hint && (
                <Text variant="caption" color="secondary">
                  {hint}
                </Text>
              )}
            </Column>
            {badge}
          </Place>
        ))}
        {footer && <Foot>{footer}</Foot>}
      </List>
    </Rail>
  )
}

const Rail = styled.View`
  width: ${size.sideNavigation}px;
  padding: ${space.md}px;
  border-right-width: 1px;
  border-color: ${paint('divider')};
`

const Top = styled.View`
  padding: 10px 8px 24px;
`

const List = styled.ScrollView`
  flex: 1;
`

const Place = styled(Tappable)<{ $current: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${size.touch}px;
  margin-bottom: ${space.xs}px;
  padding: 0 ${space.md}px;
  border-radius: ${radius.button}px;
  ${({ theme, $current }) => $current && `background-color: ${theme.colors.chip};`}
`

const Foot = styled(Column)`
  margin-top: auto;
`
