import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollViewInstance, View, type ViewInstance } from 'react-native'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useOnline } from '@/hooks/use-online'
import { useWide } from '@/hooks/use-wide'

import { ChangesSection } from '../plan/changes-section'
import { CostSection } from '../plan/cost-section'
import { FamilySection } from '../plan/family-section'
import { Glance, type Topic } from '../plan/glance'
import { MixSection } from '../plan/mix-section'
import { OutlookSection } from '../plan/outlook-section'
import type { PlanProps } from '../plan/props'
import { RiskSection } from '../plan/risk-section'
import { SwitchesSection } from '../plan/switches-section'
import type { Step } from './props'

interface Props extends PlanProps {
  title: string
  name: string
  goal?: GoalDetail
  saving: boolean
  /** Why the last try to save failed. */
  failure: string | null
  onSave: () => unknown
  onVisit: (step: Step) => void
}

export function PlanStep({
  title,
  name,
  goal,
  saving,
  failure,
  onSave,
  onVisit,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const wide = useWide()
  const online = useOnline()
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

  const mix = anchored('shares', <MixSection plan={plan} />)
  const changes = goal && <ChangesSection {...{ goal, name, proposal }} />

  return (
    <Page
      title={title}
      scrollRef={scroll}
      aside={
        <>
          {wide && changes}
          {wide && mix}
          <FamilySection {...props} />
          <SwitchesSection {...props} />
          {anchored('cost', <CostSection plan={plan} />)}
          {!wide && changes}
        </>
      }
      footer={
        <>
          <OfflineBanner />
          {online && failure && <Banner tone="danger" message={failure} />}
          <Column
            gap={wide ? 'lg' : 'xs'}
            style={wide ? { flexDirection: 'row' } : { marginTop: -6 }}
          >
            <View style={wide && { flex: 2 }}>
              <Glance proposal={proposal} onOpen={scrollTo} />
            </View>
            <Button
              label={t(goal ? 'flow.saveChanges' : 'flow.save')}
              grow={wide}
              needsNetwork
              busy={saving}
              onPress={onSave}
            />
          </Column>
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
          <ListRow
            icon="swap"
            label={t('manage.replace')}
            onPress={() => onVisit('purpose')}
          />
        </Section>
      )}
      <OutlookSection {...props} name={name} goal={goal} />
      {!wide && mix}
      {anchored('badYear', <RiskSection {...props} />)}
    </Page>
  )
}
