import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/common/text'
import { FundName } from '@/components/staff/funds/fund-name'
import { Table } from '@/components/staff/table'
import type { Tally } from '@/hooks/data/use-dry-run'
import { useFormat } from '@/hooks/use-format'

import type { Funds } from './weights'

interface Props {
  tally: Tally
  funds: Funds
}

export function DryRunResult({ tally, funds }: Props): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  return (
    <>
      <Text role="status" bold>
        {t(tally.finished ? 'dryRun.result' : 'dryRun.progress', {
          goals: format.decimal(String(tally.goals)),
          affected: format.decimal(String(tally.affected)),
        })}
      </Text>
      <Table
        label={t('dryRun.title')}
        items={[...tally.funds]}
        keyOf={([isin]) => isin}
        empty={null}
        columns={[
          {
            title: t('funds.fund'),
            flex: 3,
            cell: ([isin]) => <FundName {...funds.get(isin)!} />,
          },
          {
            title: t('dryRun.sold'),
            right: true,
            cell: ([, { sold }]) => format.money(sold, { places: 'exact' }),
          },
          {
            title: t('dryRun.bought'),
            right: true,
            cell: ([, { bought }]) => format.money(bought, { places: 'exact' }),
          },
        ]}
      />
    </>
  )
}
