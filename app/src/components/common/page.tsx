import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native'
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, type ScrollViewInstance } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import { radius, size, space } from '@autoinvest/contract/tokens'

import { useRefresh } from '@/hooks/use-refresh'
import { useTwoColumns, useWide } from '@/hooks/use-wide'
import { paint } from '@/lib/theme'

import { IconButton } from './button'
import { Column, Narrower, Row, Wider } from './layout'
import { FormFooter, PinnedFooter } from './page-footer'
import { PageHeader } from './page-header'
import { PullToRefresh } from './pull-to-refresh'

/** How far the page scrolls before `folded` replaces the title. */
const FOLD_AT = 72
const isWeb = Platform.OS === 'web'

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
  const navigation = useNavigation()
  const route = useRoute()
  const focused = useIsFocused()
  const insets = useSafeAreaInsets()
  const wide = useWide()
  const twoColumns = useTwoColumns() && !!aside
  const refresh = useRefresh()
  const [scrolled, setScrolled] = useState(false)
  const [pastTop, setPastTop] = useState(false)

  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  const state = navigation.getState()
  const inTabs = state?.type === 'tab'
  const stacked = !inTabs && state?.routes[0]?.key !== route.key
  const goBack = stacked ? () => navigation.goBack() : undefined
  const bottom = inTabs ? 0 : insets.bottom
  const measure = { $wide: wide, $full: twoColumns || full }
  const isForm = plain && wide
  const footerInFlow = isForm && scroll

  const main = (
    <Main gap={plain ? 'none' : 'md'} grow={!scroll} $panel={isForm}>
      {children}
      {!twoColumns && aside}
      {!!footer && footerInFlow && <FormFooter>{footer}</FormFooter>}
    </Main>
  )

  return (
    <Ground $plain={plain && !wide} $covered={!focused && isWeb}>
      <Top $wide={wide} $ruled={scrolled}>
        <Centred {...measure}>
          <PageHeader
            title={title}
            folded={pastTop ? folded : undefined}
            onBack={onBack === undefined ? goBack : (onBack ?? undefined)}
          >
            {refreshable && isWeb && (
              <IconButton
                icon="refresh"
                label={t('refresh')}
                disabled={refresh.refreshing}
                onPress={refresh.onRefresh}
              />
            )}
            {actions}
          </PageHeader>
        </Centred>
      </Top>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          testID="page-scroll"
          // Lets the keyboard scroll a page that has no controls.
          tabIndex={isWeb ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setScrolled(contentOffset.y > 0)
            setPastTop(contentOffset.y > FOLD_AT)
          }}
          refreshControl={
            refreshable ? <PullToRefresh {...refresh} /> : undefined
          }
          contentContainerStyle={{
            paddingBottom:
              (wide ? space.xxl : space.md) + (footer ? 0 : bottom),
          }}
        >
          <Centred {...measure}>
            {twoColumns ? (
              <Row gap="lg" align="flex-start">
                <Wider>{main}</Wider>
                <Narrower>{aside}</Narrower>
              </Row>
            ) : (
              main
            )}
          </Centred>
        </ScrollView>
      ) : (
        <Filling {...measure}>{main}</Filling>
      )}
      {!!footer && !footerInFlow && (
        <PinnedFooter bottomInset={bottom}>{footer}</PinnedFooter>
      )}
    </Ground>
  )
}

/** A covered page is not displayed, so that it cannot take the keyboard's focus. */
const Ground = styled.View<{ $plain?: boolean; $covered: boolean }>`
  display: ${({ $covered }) => ($covered ? 'none' : 'flex')};
  flex: 1;
  background-color: ${({ $plain }) => paint($plain ? 'section' : 'page')};
`

const Top = styled.View<{ $wide: boolean; $ruled: boolean }>`
  border-bottom-width: 1px;
  border-color: ${({ $ruled }) => ($ruled ? paint('divider') : 'transparent')};
  background-color: ${({ $wide }) => paint($wide ? 'page' : 'section')};
`

const Centred = styled.View<{ $wide: boolean; $full?: boolean }>`
  align-self: center;
  width: 100%;
  max-width: ${({ $wide, $full }) =>
    ($full ? size.columns : size.column) + ($wide ? 2 * space.xxl : 0)}px;
  padding: 0 ${({ $wide }) => ($wide ? space.xxl : 0)}px;
`

const Filling = styled(Centred)`
  flex: 1;
`

const Main = styled(Column)<{ $panel?: boolean }>`
  border-radius: ${radius.card}px;
  background-color: ${({ $panel }) =>
    $panel ? paint('section') : 'transparent'};
`
