import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useOnline } from '@/hooks/use-online'
import { useWide } from '@/hooks/use-wide'

import { ChangesSection } from '../plan/changes-section'
import { CostSection } from '../plan/cost-section'
import { FamilySection } from '../plan/family-section'
import { Glance } from '../plan/glance'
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
  const { proposal } = props
  const { plan } = proposal
  const mix = <MixSection plan={plan} />
  const changes = goal && <ChangesSection {...{ goal, name, proposal }} />

  return (
    <Page
      title={title}
      aside={
        <>
          {wide && changes}
          {wide && mix}
          <FamilySection {...props} />
          <SwitchesSection {...props} />
          {!wide && <CostSection plan={plan} />}
          {!wide && changes}
        </>
      }
      footer={
        <>
          <OfflineBanner />
          {online && failure && <Banner tone="danger" message={failure} />}
          <Glance plan={plan} />
          <Button
            label={t(goal ? 'flow.saveChanges' : 'flow.save')}
            needsNetwork
            busy={saving}
            onPress={onSave}
          />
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
      <OutlookSection {...props} name={name} isEdit={!!goal} />
      {!wide && mix}
      <RiskSection {...props} />
      {wide && <CostSection plan={plan} />}
    </Page>
  )
}
