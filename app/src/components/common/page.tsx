import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native'
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import {
  Platform,
  ScrollView,
  type ScrollViewInstance,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from 'styled-components/native'

import { useRefresh } from '@/hooks/use-refresh'
import { useWide } from '@/hooks/use-wide'

import { IconButton } from './button'
import { Column, Row } from './layout'
import { PageHeader } from './page-header'
import { PullToRefresh } from './pull-to-refresh'

/** How far the page scrolls before `folded` replaces the title. */
const FOLD_AT = 72
const TWO_COLUMNS_FROM = 1100

export interface PageProps {
  /** The header's text and the browser tab's title. */
  title: string
  /** Icon buttons at the right of the header. */
  actions?: ReactNode
  /** Replaces the title once the top of the page has scrolled away. */
  folded?: ReactNode
  /** Replaces going back, as in a flow with steps. Null hides the button. */
  onBack?: (() => void) | null
  /** The pinned action bar. */
  footer?: ReactNode
  /** A second column on a wide screen, and the end of the page on a phone. */
  aside?: ReactNode
  /** Pulling down, or a button on the web, reads the page's queries again. */
  refreshable?: boolean
  /** One unbroken ground with no bands between sections, for forms. */
  plain?: boolean
  /** Uses the two-column width for one column, as tables need. */
  full?: boolean
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean
  scrollRef?: Ref<ScrollViewInstance>
  children?: ReactNode
}

/** The scaffold of every screen. Its children are sections. */
export function Page({
  title,
  actions,
  folded,
  onBack,
  footer,
  aside,
  refreshable,
  plain,
  full,
  scroll = true,
  scrollRef,
  children,
}: PageProps): ReactElement {
  const { t } = useTranslation()
  const { colors, radius, size, space } = useTheme()
  const navigation = useNavigation()
  const route = useRoute()
  const focused = useIsFocused()
  const insets = useSafeAreaInsets()
  const wide = useWide()
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM && !!aside
  const refresh = useRefresh()
  const [scrolled, setScrolled] = useState(false)
  const [pastTop, setPastTop] = useState(false)

  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  const state = navigation.getState()
  const inTabs = state?.type === 'tab'
  const stacked = !inTabs && state?.routes[0]?.key !== route.key
  const goBack = stacked ? () => navigation.goBack() : undefined
  const bottom = inTabs ? 0 : insets.bottom
  const gutter = wide ? space.xxl : 0
  const centred: ViewStyle = {
    width: '100%',
    maxWidth: (twoColumns || full ? size.columns : size.column) + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  }
  const sheetLike = plain && wide
  const gap = plain ? 'none' : 'md'

  // On a wide screen the buttons follow a form, instead of sitting far below it.
  const barInFlow = sheetLike && scroll
  const bar = footer ? (
    <Column
      gap="sm"
      style={
        barInFlow
          ? { padding: space.xl + space.xs, paddingTop: space.xs }
          : { padding: space.lg, paddingVertical: space.md }
      }
    >
      {footer}
    </Column>
  ) : null
  const panel: ViewStyle = {
    backgroundColor: colors.section,
    borderRadius: radius.card,
  }

  const main = (
    <Column gap={gap} style={[sheetLike && panel, !scroll && { flex: 1 }]}>
      {children}
      {!twoColumns && aside}
      {barInFlow && bar}
    </Column>
  )

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: plain && !wide ? colors.section : colors.page,
        // A covered page must not take the keyboard's focus.
        display: focused || Platform.OS !== 'web' ? 'flex' : 'none',
      }}
    >
      <View
        style={[
          {
            borderBottomWidth: 1,
            borderColor: scrolled ? colors.divider : 'transparent',
          },
          !wide && { backgroundColor: colors.section },
        ]}
      >
        <View style={centred}>
          <PageHeader
            title={title}
            folded={pastTop ? folded : undefined}
            onBack={onBack === undefined ? goBack : (onBack ?? undefined)}
          >
            {refreshable && Platform.OS === 'web' && (
              <IconButton
                icon="refresh"
                label={t('refresh')}
                disabled={refresh.refreshing}
                onPress={refresh.onRefresh}
              />
            )}
            {actions}
          </PageHeader>
        </View>
      </View>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          testID="page-scroll"
          // Lets the keyboard scroll a page that has no controls.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setScrolled(contentOffset.y > 0)
            setPastTop(contentOffset.y > FOLD_AT)
          }}
          refreshControl={
            refreshable ? <PullToRefresh {...refresh} /> : undefined
          }
          contentContainerStyle={[
            centred,
            {
              paddingBottom:
                (wide ? space.xxl : space.md) + (footer ? 0 : bottom),
            },
          ]}
        >
          {twoColumns ? (
            <Row gap="lg" align="flex-start">
              <View style={{ flex: 3 }}>{main}</View>
              <Column style={{ flex: 2 }}>{aside}</Column>
            </Row>
          ) : (
            main
          )}
        </ScrollView>
      ) : (
        <View style={[centred, { flex: 1 }]}>{main}</View>
      )}
      {bar && !barInFlow && (
        <View
          style={{
            paddingBottom: bottom,
            backgroundColor: colors.section,
            borderTopWidth: 1,
            borderColor: colors.divider,
          }}
        >
          <View
            style={{
              width: '100%',
              maxWidth: size.column,
              alignSelf: 'center',
            }}
          >
            {bar}
          </View>
        </View>
      )}
    </View>
  )
}
