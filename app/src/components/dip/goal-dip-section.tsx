import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'
import { dipQuery } from '@/lib/queries/dip'

import { DeductionMeter, UnlockRow } from './meter'

export function GoalDipSection(): ReactElement {
  const { t } = useTranslation('dip')
  const go = useGo()
  const { data: dip } = useSuspenseQuery(dipQuery)
  return (
    <Section title={t('title')}>
      <DeductionMeter dip={dip} />
      <Column gap="none">
        <UnlockRow dip={dip} />
        <ListRow
          icon="document"
          label={t('more')}
          onPress={() => go.to('Dip')}
        />
      </Column>
    </Section>
  )
}
