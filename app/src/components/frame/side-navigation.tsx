import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styled, { useTheme } from 'styled-components/native'

import { Brand } from '@/components/common/brand'
import { Icon, type IconName } from '@/components/common/icon'
import { Column } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
import { Text } from '@/components/common/text'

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
  const { colors, radius, size, space } = useTheme()
  return (
    <Rail role="navigation" aria-label={t('tabs.label')}>
      <Top>
        <Brand />
      </Top>
      <List contentContainerStyle={{ flexGrow: 1 }}>
        {destinations.map(({ label, icon, hint, badge, current, onPress }) => (
          <Tappable
            key={label}
            role="link"
            aria-current={current ? 'page' : undefined}
            feedback="highlight"
            onPress={onPress}
            style={[
              {
                flexDirection: 'row',
                alignItems: 'center',
                gap: space.md,
                minHeight: size.touch,
                marginBottom: space.xs,
                paddingHorizontal: space.md,
                borderRadius: radius.button,
              },
              current && { backgroundColor: colors.chip },
            ]}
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
          </Tappable>
        ))}
        {footer && <Column style={{ marginTop: 'auto' }}>{footer}</Column>}
      </List>
    </Rail>
  )
}

const Rail = styled.View`
  width: ${({ theme }) => theme.size.sideNavigation}px;
  padding: ${({ theme }) => theme.space.md}px;
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`

const Top = styled.View`
  padding: 10px 8px 24px;
`

const List = styled.ScrollView`
  flex: 1;
`
