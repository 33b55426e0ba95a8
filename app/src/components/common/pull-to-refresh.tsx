import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from 'styled-components/native'

/** The `refreshControl` of a scroll view or a list. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme()
  return (
    <RefreshControl
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  )
}
