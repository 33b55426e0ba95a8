import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { Table, type TableProps } from '@/components/staff/table'
import { ApiError } from '@/lib/api/errors'

export type RowLayout<Item> = Omit<TableProps<Item>, 'items' | 'empty'>

interface Props<Item> extends RowLayout<Item> {
  id: string
  read: (id: string) => Promise<Item>
}

/** One row of a list at its own address, or word that it has left the list. */
export function OpenItem<Item>({
  id,
  read,
  ...table
}: Props<Item>): ReactElement {
  const { t } = useTranslation('staffBank')
  const { data: items } = useSuspenseQuery({
    queryKey: ['staff', 'open-item', id],
    queryFn: () =>
      read(id).then(
        item => [item],
        (error: unknown) => {
          if (error instanceof ApiError && error.status === 404) return []
          throw error
        }
      ),
    staleTime: 0,
  })
  return (
    <Section>
      <Table
        {...table}
        items={items}
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('gone')}
            hint={t('goneHint')}
          />
        }
      />
    </Section>
  )
}
