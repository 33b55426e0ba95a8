import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { space } from '@autoinvest/contract/tokens'

import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { PerformanceView } from '@/components/performance/performance-view'
import type { RangeProps } from '@/components/performance/ranges'
import { useUnderWay } from '@/hooks/data/use-under-way'
import { useGo } from '@/hooks/use-go'
import { useTwoColumns, useWide } from '@/hooks/use-wide'

import { HomeBanners, type HomeProps } from './home-banners'

export function TotalSection({
  dashboard,
  offline,
  ...ranges
}: HomeProps & RangeProps): ReactElement {
  const { t } = useTranslation('home')
  const go = useGo()
  const open = dashboard.goals.filter(goal => goal.status === 'active')
  const only = open.length === 1 ? open[0] : undefined
  const fallTold = useUnderWay().some(
    item => item.kind === 'alert' && item.about === 'market_fall'
  )
  return (
    <Top $wide={useWide()}>
      <HomeBanners dashboard={dashboard} offline={offline} />
      <PerformanceView
        data={dashboard}
        label={t('total')}
        spread={useTwoColumns()}
        fallTold={fallTold}
        {...ranges}
      >
        {open.length > 0 && (
          <Button
            label={t('invest')}
            icon="plus"
            disabled={offline}
            onPress={() => go.to('Invest', only && { goalId: only.id })}
          />
        )}
      </PerformanceView>
    </Top>
  )
}

/** On a phone it sits close under the header, which leaves room for the goals. */
const Top = styled(Section)<{ $wide: boolean }>`
  padding-top: ${({ $wide }) => ($wide ? space.xl + space.xs : 0)}px;
  padding-bottom: ${({ $wide }) => ($wide ? space.xl : space.md)}px;
`
