import { useTranslation } from 'react-i18next'

import type { IconName } from '@/components/common/icon'
import type { Destination } from '@/components/frame/side-navigation'
import { TABS, useGo } from '@/hooks/use-go'
import type { TabParams } from '@/types/routes'

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Activity: 'list',
  Settings: 'settings',
}

export function useDestinations(current: string | undefined): Destination[] {
  const { t } = useTranslation()
  const go = useGo()
  return TABS.map(tab => ({
    label: t(`tabs.${tab}`),
    icon: ICONS[tab],
    current: tab === current,
    onPress: () => go.byMenu(tab),
  }))
}
