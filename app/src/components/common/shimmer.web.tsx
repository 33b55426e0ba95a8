import type { ReactElement } from 'react'
import { useTheme } from 'styled-components/native'

/** public/index.html animates it, so it costs no script time while a screen loads. */
export function Shimmer(): ReactElement {
  const { colors } = useTheme()
  return <div className="shimmer" style={{ color: colors.divider }} />
}
