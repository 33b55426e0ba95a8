import { FILTER_TYPES } from '@autoinvest/contract/activity-filters'
import { type ReactElement, useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'styled-components/native'

import type { ActivityFilter } from '@autoinvest/contract/activity'

import { ExportSheet } from '@/components/activity/export-sheet'
import { FilterBar, type FilterChange } from '@/components/activity/filter-bar'
import { TimelineList } from '@/components/activity/timeline-list'
import { TransactionDetail } from '@/components/activity/transaction-detail'
import { Boundary } from '@/components/common/boundary'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Sheet } from '@/components/common/sheet'
import { useGo } from '@/hooks/use-go'
import { useTimeline } from '@/hooks/use-timeline'
import { useWide } from '@/hooks/use-wide'
import type { ScreenProps } from '@/types/routes'

const SIDE_BY_SIDE_FROM = 1100

const NO_FILTER = {
  type: undefined,
  goalId: undefined,
  from: undefined,
  to: undefined,
  q: undefined,
}

/** The filter, the view and the open row all live in the address. */
export default function Activity({
  route,
  navigation,
}: ScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation('activity')
  const { space } = useTheme()
  const go = useGo()
  const wide = useWide()
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM
  const [exporting, setExporting] = useState(false)

  const { type, goalId, from, to, q, view, id } = route.params ?? {}
  const documents = view === 'statements'
  const filter = useMemo<ActivityFilter>(
    () => ({
      type: FILTER_TYPES.find(known => known === type),
      goalId,
      from,
      to,
      q,
    }),
    [type, goalId, from, to, q]
  )
  const filtered = Object.values(filter).some(Boolean)
  const timeline = useTimeline(filter, documents)

  // The documents have no filter, so choosing either clears the other.
  const change = useCallback(
    (wanted: FilterChange) =>
      navigation.setParams({
        ...(wanted.view && NO_FILTER),
        id: undefined,
        view: undefined,
        ...wanted,
      }),
    [navigation]
  )
  const reset = (): void => change(NO_FILTER)
  const open = useCallback(
    (row?: string) => navigation.setParams({ id: row }),
    [navigation]
  )
  const shownId =
    id ??
    (sideBySide ? timeline.lines.find(line => 'row' in line)?.key : undefined)
  const detail = shownId && (
    <Boundary key={shownId}>
      <TransactionDetail
        id={shownId}
        onFollow={kind => {
          open()
          if (kind === 'deposit') go.to('Payment', { paymentId: shownId })
          else go.to('Withdrawal', { withdrawalId: shownId })
        }}
      />
    </Boundary>
  )

  const situation = filtered ? 'filtered' : 'new'
  const empty = documents ? (
    <EmptyState
      icon="document"
      title={t('empty.documents.title')}
      hint={t('empty.documents.hint')}
    />
  ) : (
    <EmptyState
      icon={filtered ? 'search' : 'list'}
      title={t(`empty.${situation}.title`)}
      hint={t(`empty.${situation}.hint`)}
    >
      <Button
        variant={filtered ? 'quiet' : 'primary'}
        label={t(`empty.${situation}.action`)}
        onPress={filtered ? reset : () => go.to('Home')}
      />
    </EmptyState>
  )

  return (
    <Page
      title={t('title')}
      scroll={false}
      full={sideBySide}
      refreshable
      actions={
        !documents &&
        timeline.lines.length > 0 && (
          <Button
            icon="download"
            variant="link"
            style={{ marginRight: space.xs }}
            label="CSV"
            aria-label={t('export.title')}
            onPress={() => setExporting(true)}
          />
        )
      }
    >
      <Row
        gap="lg"
        align="stretch"
        grow
        style={wide && { paddingBottom: space.xl }}
      >
        <View style={{ flex: 4 }}>
          <TimelineList
            timeline={timeline}
            empty={empty}
            filter={filter}
            selectedId={sideBySide ? shownId : undefined}
            onOpen={open}
            header={
              <FilterBar
                filter={filter}
                documents={documents}
                overview={timeline.overview}
                onChange={change}
                onReset={reset}
              />
            }
          />
        </View>
        {sideBySide && (
          <View style={{ flex: 3 }}>
            <ScrollView
              key={shownId}
              role="region"
              aria-label={t('detail.title')}
              tabIndex={0}
            >
              <Section>
                {detail || (
                  <EmptyState
                    tone="neutral"
                    icon={documents ? 'shield' : 'info'}
                    title={t(
                      documents ? 'aside.documents.title' : 'aside.rows.title'
                    )}
                    hint={t(
                      documents ? 'aside.documents.hint' : 'aside.rows.hint'
                    )}
                  />
                )}
              </Section>
            </ScrollView>
          </View>
        )}
      </Row>
      <Sheet
        visible={!sideBySide && !!id}
        title={t('detail.title')}
        onClose={() => open()}
      >
        {detail}
      </Sheet>
      {exporting && (
        <ExportSheet filter={filter} onClose={() => setExporting(false)} />
      )}
    </Page>
  )
}
