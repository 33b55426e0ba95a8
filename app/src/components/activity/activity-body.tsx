import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import styled from 'styled-components/native'

import { Boundary } from '@/components/common/boundary'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { Sheet } from '@/components/common/sheet'
import { useActivityAddress } from '@/hooks/use-activity-address'
import { useTimeline } from '@/hooks/use-timeline'
import { useWide } from '@/hooks/use-wide'
import type { TabParams } from '@/types/routes'

import { DetailPane } from './detail-pane'
import { ExportSheet } from './export-sheet'
import { FilterBar } from './filter-bar'
import { FilterSheets } from './filter-sheets'
import { NoRows } from './no-rows'
import { TimelineList } from './timeline-list'
import { TransactionDetail, useFollow } from './transaction-detail'

const SIDE_BY_SIDE_FROM = 1100

interface Props {
  params: TabParams['Activity']
}

export function ActivityBody({ params }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const wide = useWide()
  const follow = useFollow()
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM
  const address = useActivityAddress(params)
  const { filter, documents, id } = address
  const timeline = useTimeline(filter, documents)
  const shownId =
    id ??
    (sideBySide ? timeline.lines.find(line => 'row' in line)?.key : undefined)
  const detail = shownId && (
    <Boundary key={shownId}>
      <TransactionDetail id={shownId} onFollow={follow} />
    </Boundary>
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
          <ExportButton
            icon="download"
            variant="link"
            label="CSV"
            aria-label={t('export.title')}
            onPress={() => address.openSheet('export')}
          />
        )
      }
    >
      <Panes $wide={wide}>
        <TimelineList
          timeline={timeline}
          filter={filter}
          selectedId={sideBySide ? shownId : undefined}
          onOpen={sideBySide ? address.select : address.openRow}
          header={<FilterBar address={address} overview={timeline.overview} />}
          empty={<NoRows address={address} />}
        />
        {sideBySide && (
          <DetailPane key={shownId} documents={documents}>
            {detail}
          </DetailPane>
        )}
      </Panes>
      <Sheet
        visible={!sideBySide && !!id}
        title={t('detail.title')}
        onClose={address.close}
      >
        {detail}
      </Sheet>
      <FilterSheets address={address} overview={timeline.overview} />
      {address.sheet === 'export' && (
        <ExportSheet filter={filter} onClose={address.close} />
      )}
    </Page>
  )
}

const ExportButton = styled(Button)`
  margin-right: ${({ theme }) => theme.space.xs}px;
`

const Panes = styled.View<{ $wide: boolean }>`
  flex: 1;
  flex-direction: row;
  gap: ${({ theme }) => theme.space.lg}px;
  padding-bottom: ${({ theme, $wide }) => ($wide ? theme.space.xl : 0)}px;
`
