import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list'
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react'
import { Platform, View } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { LoadFailure } from '@/components/common/boundary'
import { PullToRefresh } from '@/components/common/pull-to-refresh'
import { RowsSkeleton } from '@/components/common/skeleton'
import { useRefresh } from '@/hooks/use-refresh'
import type { Timeline } from '@/hooks/use-timeline'
import { useWide } from '@/hooks/use-wide'
import { isSticky, type Line } from '@/lib/utils/timeline'

import { TabOrder } from './tab-order'
import { TimelineLine } from './timeline-line'

/** How far beyond the screen rows are drawn, and how many screens ahead they are read. */
const DRAW_AHEAD = 1000
const READ_AHEAD = 3

const keyOf = (line: Line): string => line.key
const kindOf = (line: Line): string => line.kind

interface Props {
  timeline: Timeline
  /** The search and the chips, which scroll away with the list. */
  header: ReactElement
  empty: ReactElement
  /** A new filter starts at the top. */
  filter: object
  selectedId?: string
  onOpen: (id: string) => void
}

export function TimelineList({
  timeline,
  header,
  empty,
  filter,
  selectedId,
  onOpen,
}: Props): ReactElement {
  const { space } = useTheme()
  const wide = useWide()
  const refresh = useRefresh()
  const { lines, loading, error } = timeline
  const gutter = wide ? space.xl + space.xs : space.lg
  const today = timeline.overview?.today

  const list = useRef<FlashListRef<Line>>(null)
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filter]
  )

  const sticky = useMemo(
    () => lines.flatMap((line, index) => (isSticky(line) ? index : [])),
    [lines]
  )
  const renderItem = useCallback<ListRenderItem<Line>>(
    ({ item, target }) => (
      <TimelineLine
        line={item}
        stuck={target === 'StickyHeader'}
        gutter={gutter}
        today={today}
        selectedId={selectedId}
        onOpen={onOpen}
      />
    ),
    [gutter, onOpen, selectedId, today]
  )

  return (
    <Panel $wide={wide}>
      <TabOrder>
        <FlashList
          ref={list}
          testID="timeline"
          data={lines}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={kindOf}
          stickyHeaderIndices={sticky}
          drawDistance={DRAW_AHEAD}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={timeline.loadMore}
          onEndReachedThreshold={READ_AHEAD}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshControl={<PullToRefresh {...refresh} />}
          ListHeaderComponent={
            <View
              style={{
                paddingHorizontal: gutter,
                paddingTop: wide ? gutter : space.xs,
              }}
            >
              {header}
            </View>
          }
          ListFooterComponent={
            <View style={{ padding: gutter }}>
              {error && <LoadFailure error={error} onRetry={timeline.retry} />}
              {loading && <RowsSkeleton rows={lines.length > 0 ? 2 : 6} />}
              {!error && !loading && lines.length === 0 && empty}
            </View>
          }
        />
      </TabOrder>
    </Panel>
  )
}

const Panel = styled.View<{ $wide: boolean }>`
  flex: 4;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.section};
  border-radius: ${({ theme, $wide }) => ($wide ? theme.radius.card : 0)}px;
`
