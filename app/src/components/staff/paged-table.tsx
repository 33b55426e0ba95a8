import { useSuspenseInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Page } from '@autoinvest/contract/common'

import { Boundary } from '@/components/common/boundary'
import { Button } from '@/components/common/button'
import type { PathGiving } from '@/lib/api/routes'
import { getPage } from '@/lib/api/staff'

import { Table, type TableProps } from './table'

interface Props<Item> extends Omit<TableProps<Item>, 'items'> {
  /** A staff route that answers with `{ items, nextCursor }`. */
  path: PathGiving<Page<Item>>
  params?: object
}

function Pages<Item>({ path, params, ...table }: Props<Item>): ReactElement {
  const { t } = useTranslation('staff')
  const list = useSuspenseInfiniteQuery({
    queryKey: ['staff', 'pages', path, params],
    queryFn: ({ pageParam: cursor }) =>
      getPage<Item>(path, { ...params, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    staleTime: 0,
  })
  return (
    <>
      <Table {...table} items={list.data.pages.flatMap(page => page.items)} />
      {list.hasNextPage && (
        <Button
          label={t('table.more')}
          variant="quiet"
          busy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </>
  )
}

/** A table that reads its own rows, a page at a time. */
export function PagedTable<Item>(props: Props<Item>): ReactElement {
  return (
    <Boundary>
      <Pages {...props} />
    </Boundary>
  )
}
