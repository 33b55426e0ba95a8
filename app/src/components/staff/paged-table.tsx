import { useSuspenseInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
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

/** The items read so far, and the button that reads more while there are any. */
export function usePages<Item>(
  path: Props<Item>['path'],
  params?: object
): { items: Item[]; more: ReactNode } {
  const { t } = useTranslation('staff')
  const list = useSuspenseInfiniteQuery({
    queryKey: ['staff', 'pages', path, params],
    queryFn: ({ pageParam: cursor }) =>
      getPage<Item>(path, { ...params, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    staleTime: 0,
  })
  return {
    items: list.data.pages.flatMap(page => page.items),
    more: list.hasNextPage && (
      <Button
        label={t('table.more')}
        variant="quiet"
        busy={list.isFetchingNextPage}
        onPress={list.fetchNextPage}
      />
    ),
  }
}

function Pages<Item>({ path, params, ...table }: Props<Item>): ReactElement {
  const { items, more } = usePages(path, params)
  return (
    <>
      <Table {...table} items={items} />
      {more}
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
