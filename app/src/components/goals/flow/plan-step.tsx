import { type ReactElement, type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollViewInstance, View, type ViewInstance } from 'react-native'
import styled from 'styled-components/native'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useWide } from '@/hooks/use-wide'

import { CostSection } from '../plan/cost-section'
import { FamilySection } from '../plan/family-section'
import { Glance, type Topic } from '../plan/glance'
import { MixSection } from '../plan/mix-section'
import { OutlookSection } from '../plan/outlook-section'
import type { PlanProps } from '../plan/props'
import { RiskSection } from '../plan/risk-section'
import { SwitchesSection } from '../plan/switches-section'
import type { Saving, Step } from './props'
import { SaveTrouble } from './save-trouble'

interface Props extends PlanProps {
  title: string
  name: string
  goal?: GoalDetail
  saving: Saving
  /** Shown when saving accepts a DIP. */
  dipTerms?: ReactNode
  onVisit: (step: Step) => void
}

export function PlanStep({
  title,
  name,
  goal,
  saving,
  dipTerms,
  onVisit,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation(['goals', 'dip'])
  const wide = useWide()

  const scroll = useRef<ScrollViewInstance>(null)
  const anchors = useRef<Partial<Record<Topic, ViewInstance | null>>>({})
  const { proposal } = props
  const { plan } = proposal

  const anchored = (topic: Topic, section: ReactElement): ReactElement => (
    <View
      collapsable={false}
      ref={view => void (anchors.current[topic] = view)}
    >
      {section}
    </View>
  )
  function scrollTo(topic: Topic): void {
    const content = scroll.current?.getInnerViewRef()
    if (content)
      anchors.current[topic]?.measureLayout(content, (_, y) =>
        scroll.current?.scrollTo({ y })
      )
  }

  function next(): unknown {
    // A slider may have brought the date so near that there is a choice to make.
    if (proposal.mustChoose) return onVisit('crowns')
    return goal ? onVisit('review') : saving.onSave()
  }
  const save = dipTerms ? 'dip:offer.save' : 'flow.save'
  const action = goal ? 'flow.review' : save

  const mix = anchored('shares', <MixSection plan={plan} />)

  return (
    <Page
      title={title}
      scrollRef={scroll}
      aside={
        <>
          {wide && mix}
          <FamilySection {...props} />
          <SwitchesSection {...props} />
          {anchored('cost', <CostSection plan={plan} />)}
        </>
      }
      footer={
        <>
          {!goal && <SaveTrouble error={saving.error} />}
          <Bar $wide={wide}>
            <Figures $wide={wide}>
              <Glance proposal={proposal} onOpen={scrollTo} />
            </Figures>
            <Button
              label={t(proposal.mustChoose ? 'crowns.choose' : action)}
              grow={wide}
              needsNetwork={!goal}
              busy={saving.busy}
              onPress={next}
            />
          </Bar>
        </>
      }
    >
      {goal && (
        <Section gap="none">
          <ListRow
            icon="edit"
            label={t('manage.details')}
            onPress={() => onVisit('target')}
          />
          {!goal.locked && (
            <ListRow
              icon="swap"
              label={t('manage.replace')}
              onPress={() => onVisit('purpose')}
            />
          )}
        </Section>
      )}
      <OutlookSection {...props} name={name} goal={goal} />
      {dipTerms}
      {!wide && mix}
      {anchored('badYear', <RiskSection {...props} />)}
    </Page>
  )
}

const Bar = styled.View<{ $wide: boolean }>`
  flex-direction: ${({ $wide }) => ($wide ? 'row' : 'column')};
  gap: ${({ theme, $wide }) => theme.space[$wide ? 'lg' : 'xs']}px;
  margin-top: ${({ $wide }) => ($wide ? 0 : -6)}px;
`

const Figures = styled.View<{ $wide: boolean }>`
  ${({ $wide }) => $wide && 'flex: 2;'}
`
