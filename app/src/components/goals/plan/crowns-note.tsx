import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

import { InterestNote } from '../interest-note'
import type { PlanProps } from './props'

/** Why the goal keeps this part in crowns, or that it keeps too little for her. */
export function CrownsNote({ proposal, onChange }: PlanProps): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const { choice, plan, crowns, bearableFall } = proposal
  const figures = {
    share: format.percent(crowns.advised / 10),
    fall: format.percent(plan.badYearShare, { places: 1 }),
    limit: format.percent(bearableFall),
  }
  const isAdvised = choice.crownTenths === crowns.advised && crowns.advised > 0
  return (
    <Column gap="sm">
      {plan.badYearShare > bearableFall ? (
        <Banner tone="warning" message={t('crowns.tooMuch', figures)}>
          <Button
            label={t('crowns.keep', figures)}
            variant="link"
            compact
            onPress={() => onChange({ crownTenths: crowns.advised })}
          />
        </Banner>
      ) : (
        <Text>
          {isAdvised
            ? t(`crowns.reason.${crowns.reason}`, figures)
            : t(
                plan.badYearShare > 0 ? 'crowns.within' : 'crowns.noFall',
                figures
              )}
        </Text>
      )}
      {plan.parts.cash > 0 && <InterestNote />}
    </Column>
  )
}
