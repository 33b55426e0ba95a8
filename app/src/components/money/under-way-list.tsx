import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { UnderWayItem } from '@autoinvest/contract/under-way'

import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { useWide } from '@/hooks/use-wide'

import { UnderWayRow } from './under-way-row'

interface Props {
  items: UnderWayItem[]
  namesGoals: boolean
}

export default function UnderWayList({
  items,
  namesGoals,
}: Props): ReactElement {
  const { t } = useTranslation('money')
  const [unfolded, setUnfolded] = useState(false)
  // A phone's first screen must still have room for her goals.
  const few = useWide() ? 3 : 1
  return (
    <Section gap="none">
      {items.slice(0, unfolded ? undefined : few).map(item => (
        <UnderWayRow key={item.id} item={item} namesGoal={namesGoals} />
      ))}
      {items.length > few && (
        <Button
          label={
            unfolded
              ? t('underWay.less')
              : t('underWay.more', { number: items.length - few })
          }
          variant="link"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          compact
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Section>
  )
}
