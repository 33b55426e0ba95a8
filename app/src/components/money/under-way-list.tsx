import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { UnderWayItem } from '@autoinvest/contract/under-way'

import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { AlertRow } from '@/components/notices/alert-row'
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
  const hidden = useWide() || unfolded ? 0 : items.length - 1
  return (
    <Section gap="none">
      <Row>
        <Column gap="none" grow>
          {items
            .slice(0, items.length - hidden)
            .map(item =>
              item.kind === 'alert' ? (
                <AlertRow key={item.id} alert={item} />
              ) : (
                <UnderWayRow key={item.id} item={item} namesGoal={namesGoals} />
              )
            )}
        </Column>
        {hidden > 0 && (
          <Column>
            <Button
              label={`+${hidden}`}
              aria-label={t('underWay.more', { number: hidden })}
              variant="quiet"
              compact
              onPress={() => setUnfolded(true)}
            />
          </Column>
        )}
      </Row>
    </Section>
  )
}
