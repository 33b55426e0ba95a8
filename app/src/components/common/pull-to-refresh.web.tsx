import { type ReactElement, type TouchEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { RefreshControlProps } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import styled from 'styled-components/native'

const TRIGGER = 56

/** react-native-web wraps the scroll view in this, but draws no control. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const { t } = useTranslation()
  const start = useRef<number | null>(null)
  const [pull, setPull] = useState(0)
  const heightOf = (event: TouchEvent): number =>
    event.changedTouches[0]?.clientY ?? 0

  function begin(event: TouchEvent): void {
    const scroller = event.currentTarget.lastElementChild
    // Touches in a dialog bubble here through React, but not through the page.
    const atTop =
      scroller?.contains(event.target as Node) && scroller.scrollTop <= 0
    start.current = atTop ? heightOf(event) : null
  }

  const distanceOf = (event: TouchEvent): number =>
    start.current === null ? 0 : (heightOf(event) - start.current) / 2

  function move(event: TouchEvent): void {
    setPull(Math.min(Math.max(distanceOf(event), 0), TRIGGER * 1.5))
  }

  function end(event: TouchEvent): void {
    // On a busy device, `pull` is still behind the finger.
    if (distanceOf(event) >= TRIGGER && !refreshing) onRefresh?.()
    start.current = null
    setPull(0)
  }

  const height = refreshing ? TRIGGER : pull
  return (
    <div
      className="pull-area"
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={end}
    >
      {height > 0 && (
        <Gap style={{ height, opacity: height / TRIGGER }}>
          <ActivityIndicator size={22} aria-label={t('loading')} />
        </Gap>
      )}
      {children}
    </div>
  )
}

const Gap = styled.View`
  justify-content: center;
  overflow: hidden;
`
