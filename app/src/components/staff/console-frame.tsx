import { useMutation, useQuery } from '@tanstack/react-query'
import { type PropsWithChildren, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { Pill } from '@/components/common/amount'
import { Brand } from '@/components/common/brand'
import { Button } from '@/components/common/button'
import { Column, Divider, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { LanguageSwitch } from '@/components/frame/language-switch'
import {
  type Destination,
  SideNavigation,
} from '@/components/frame/side-navigation'
import { dueDayOf, useOverdue, useWaited } from '@/hooks/use-waited'
import { useWide } from '@/hooks/use-wide'
import { signOutStaff, staffEmail } from '@/lib/api/staff'
import { permissionsQuery, queueSizesQuery } from '@/lib/queries/staff'

export interface ConsoleLink extends Destination {
  /** The queues whose items it counts. */
  queues?: string[]
}

function Account(): ReactElement {
  const { t } = useTranslation(['staff', 'staffProposals'])
  const role = useQuery(permissionsQuery).data?.role
  const signOut = useMutation({ mutationFn: signOutStaff })
  return (
    <Column gap="xs">
      <Divider />
      <Email variant="small" color="secondary">
        {staffEmail()}
        {role && `\n${t(`staffProposals:roles.${role}`)}`}
      </Email>
      <Row gap="none" justify="space-between">
        <Button label={t('signOut')} variant="link" onPress={signOut.mutate} />
        <LanguageSwitch />
      </Row>
    </Column>
  )
}

/** The side navigation, which a narrow window gets as a menu. */
export function ConsoleFrame({
  links,
  children,
}: PropsWithChildren<{ links: ConsoleLink[] }>): ReactElement {
  const { t } = useTranslation('staff')
  const wide = useWide()
  const waited = useWaited()
  const isOverdue = useOverdue()
  const sizes = useQuery(queueSizesQuery).data ?? {}
  const [menuOpen, setMenuOpen] = useState(false)

  const destinations = links.map(({ queues = [], ...link }): Destination => {
    const own = queues.flatMap(name => sizes[name] ?? [])
    const count = own.reduce((total, size) => total + size.count, 0)
    const [oldest] = own.flatMap(size => size.oldestAt ?? []).sort()
    if (count === 0) return link
    const overdue = queues.some(name => {
      const since = sizes[name]?.oldestAt
      return since && isOverdue(dueDayOf(name, since))
    })
    return {
      ...link,
      hint:
        oldest &&
        t(overdue ? 'oldestOverdue' : 'oldest', { age: waited(oldest) }),
      badge: <Pill label={String(count)} tone={overdue ? 'danger' : 'info'} />,
    }
  })

  return (
    <Fill style={{ flexDirection: wide ? 'row' : 'column' }}>
      {wide ? (
        <SideNavigation destinations={destinations} footer={<Account />} />
      ) : (
        <TopBar role="banner" justify="space-between">
          <Brand />
          <Button
            label={t('menu')}
            icon="list"
            variant="quiet"
            compact
            onPress={() => setMenuOpen(true)}
          />
        </TopBar>
      )}
      <Fill role="main">{children}</Fill>
      <Sheet
        visible={menuOpen && !wide}
        title={t('menu')}
        onClose={() => setMenuOpen(false)}
      >
        <Column gap="none">
          {destinations.map(({ label, icon, hint, badge, onPress }) => (
            <ListRow
              key={label}
              {...{ label, icon, hint }}
              trailing={badge}
              onPress={() => {
                setMenuOpen(false)
                onPress()
              }}
            />
          ))}
        </Column>
        <Account />
      </Sheet>
    </Fill>
  )
}

const Fill = styled.View`
  flex: 1;
`

const TopBar = styled(Row)`
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.lg}px 0`};
`

const Email = styled(Text)`
  padding: ${({ theme }) => theme.space.sm}px;
`
