import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import styled from 'styled-components/native'

import { IconButton } from '@/components/common/button'
import { useGo } from '@/hooks/use-go'
import { latestNoticesQuery } from '@/lib/queries/notices'

export function NoticesButton(): ReactElement {
  const { t } = useTranslation('home')
  const go = useGo()
  const unread = useQuery(latestNoticesQuery).data?.items.some(
    notice => !notice.read
  )
  return (
    <View>
      <IconButton
        icon="bell"
        label={t(unread ? 'bell.someNew' : 'bell.quiet')}
        onPress={() => go.to('Notices')}
      />
      {unread && <Dot />}
    </View>
  )
}

const Dot = styled.View`
  position: absolute;
  top: 10px;
  right: 11px;
  width: 9px;
  height: 9px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.button};
  pointer-events: none;
`
