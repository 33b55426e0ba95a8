import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconName } from '@/components/common/icon'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'

const GROUPS = {
  account: [
    ['Details', 'details', 'user'],
    ['Documents', 'documents', 'document'],
    ['MyData', 'data', 'download'],
    ['CloseAccount', 'closure', 'trash'],
  ],
  support: [
    ['Help', 'help', 'help'],
    ['Messages', 'messages', 'mail'],
    ['About', 'about', 'info'],
  ],
} as const satisfies Record<string, [string, string, IconName][]>

export function LinkGroup({
  name,
}: {
  name: keyof typeof GROUPS
}): ReactElement {
  const { t } = useTranslation('account')
  const go = useGo()
  return (
    <Section title={t(`groups.${name}`)} gap="none">
      {GROUPS[name].map(([screen, words, icon]) => (
        <ListRow
          key={screen}
          icon={icon}
          label={t(`${words}.title`)}
          onPress={() => go.to(screen)}
        />
      ))}
    </Section>
  )
}
