import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { dipDocumentName } from '@autoinvest/contract/dip-words'

import { IconBadge } from '@/components/common/icon'
import { ListRow } from '@/components/common/rows'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { dipDocumentsQuery } from '@/lib/queries/dip'

/** Her stored DIP documents: all, or one year's. */
export function DipDocumentRows({ year }: { year?: number }): ReactElement {
  const { t } = useTranslation(['dip', 'activity'])
  const format = useFormat()
  const go = useGo()
  const { data: all = [] } = useQuery(dipDocumentsQuery)
  const rows = all.map((document, at) => ({
    ...document,
    isReplaced:
      document.kind !== 'ending' &&
      all
        .slice(0, at)
        .some(
          ({ kind, year }) => kind === 'correction' && year === document.year
        ),
  }))
  return (
    <>
      {rows
        .filter(row => !year || row.year === year)
        .map(row => (
          <ListRow
            key={row.id}
            leading={<IconBadge name="document" tone="neutral" />}
            label={dipDocumentName(row)[format.language]}
            hint={
              row.isReplaced
                ? t('documents.replaced')
                : t('activity:statement.issued', {
                    day: format.day(row.createdAt),
                  })
            }
            onPress={() => go.to('DipFile', { id: row.id })}
          />
        ))}
    </>
  )
}
