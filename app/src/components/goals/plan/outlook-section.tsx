import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { Goal } from '@autoinvest/contract/goals'
import { ALL_CROWNS } from '@autoinvest/core/advice/crowns'
import { addMonths } from '@autoinvest/core/calendar/days'

import { Banner } from '@/components/common/banner'
import { Section } from '@/components/common/section'
import { Slider, type SliderProps } from '@/components/common/slider'
import { Text } from '@/components/common/text'
import { useAdvice } from '@/hooks/data/use-advice'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'
import { useWide } from '@/hooks/use-wide'
import { typed } from '@/lib/utils/goal-draft'

import { EstimateNote } from '../estimate-note'
import { FixList } from '../fix-list'
import { OutlookView } from '../outlook-view'
import { StepHeading } from '../step-heading'
import { CrownsNote } from './crowns-note'
import type { PlanProps } from './props'

const from = (first: number, last: number, step: number): number[] =>
  Array.from(
    { length: (last - first) / step + 1 },
    (_, index) => first + index * step
  )

/** Fine steps for small amounts, where most savers are. */
const MONTHLY_STOPS = [
  ...from(0, 1000, 100),
  ...from(1250, 3000, 250),
  ...from(3500, 10_000, 500),
  ...from(11_000, 20_000, 1000),
  ...from(25_000, 50_000, 5000),
]
const LONGEST_YEARS = 40
/** The warnings that a slider can bring on, the gravest first. */
const DRAGGED_INTO = [
  'dateVeryNear',
  'riskAboveDate',
  'riskAboveProfile',
] as const

interface Props extends PlanProps {
  name: string
  goal?: Goal
}

export function OutlookSection({
  proposal,
  onChange,
  name,
  goal,
}: Props): ReactElement {
  const { t } = useTranslation('goals')
  const words = useGoalWords()
  const { terms } = useAdvice()
  const format = useFormat()
  const wide = useWide()
  const { choice, plan, fixes, levels, warnings } = proposal
  const caution = DRAGGED_INTO.find(warning => warnings.includes(warning))
  const years = Math.max(1, Math.round(plan.course.months / 12))

  return (
    <Section>
      <StepHeading title={name} />
      <OutlookView
        plan={plan}
        target={choice.targetAmount}
        fromValue={!!goal}
      />
      {/* Above the fixes, which come and go, so that a slider stays under the finger. */}
      <Dials $wide={wide}>
        <Dial
          label={t('sliders.monthly')}
          valueText={words.crowns(choice.monthly)}
          value={MONTHLY_STOPS.findLastIndex(stop => stop <= choice.monthly)}
          min={0}
          max={MONTHLY_STOPS.length - 1}
          onChange={index =>
            onChange({ monthly: typed(MONTHLY_STOPS[index]!) })
          }
        />
        <Dial
          label={t('sliders.time')}
          valueText={words.duration(plan.course.months)}
          value={Math.min(years, LONGEST_YEARS)}
          min={1}
          max={LONGEST_YEARS}
          onChange={count =>
            onChange({ targetDate: addMonths(terms.today, count * 12) })
          }
        />
        <Dial
          label={t('sliders.risk')}
          valueText={words.level(choice.riskLevel)}
          value={levels.indexOf(choice.riskLevel)}
          min={0}
          max={levels.length - 1}
          onChange={index => onChange({ riskLevel: levels[index] })}
        />
        <Dial
          label={t('crowns.name')}
          valueText={format.percent(choice.crownTenths / 10)}
          value={choice.crownTenths}
          min={0}
          max={ALL_CROWNS}
          onChange={crownTenths => onChange({ crownTenths })}
        />
      </Dials>
      <CrownsNote proposal={proposal} onChange={onChange} />
      {caution && <Banner tone="warning" message={t(`warning.${caution}`)} />}
      {goal && choice.monthly !== Number(goal.monthlyCzk) && (
        <Banner
          message={
            Number(goal.monthlyCzk) > 0
              ? t('changes.monthlyNote', {
                  amount: words.crowns(Number(goal.monthlyCzk)),
                })
              : t('changes.noPlanNote')
          }
        />
      )}
      {fixes && (
        <FixList
          fixes={fixes}
          onMonthly={amount => onChange({ monthly: typed(amount) })}
          // A later date must not change a suggested mix that the fix counted on.
          onDate={targetDate =>
            onChange({
              targetDate,
              riskLevel: choice.riskLevel,
              crownTenths: choice.crownTenths,
            })
          }
          onTarget={amount => onChange({ targetAmount: typed(amount) })}
        />
      )}
      <EstimateNote terms={terms} />
    </Section>
  )
}

function Dial(slider: SliderProps): ReactElement {
  return (
    <DialBox $wide={useWide()}>
      <Caption aria-hidden>
        <Text color="secondary">{slider.label}</Text>
        <Text variant="strong">{slider.valueText}</Text>
      </Caption>
      <Slider {...slider} />
    </DialBox>
  )
}

const Dials = styled.View<{ $wide: boolean }>`
  flex-direction: ${({ $wide }) => ($wide ? 'row' : 'column')};
  flex-wrap: ${({ $wide }) => ($wide ? 'wrap' : 'nowrap')};
  column-gap: ${({ theme }) => theme.space.xl}px;
`

const DialBox = styled.View<{ $wide: boolean }>`
  ${({ $wide }) => $wide && 'flex-grow: 1; flex-basis: 40%;'}
`

const Caption = styled.View`
  flex-direction: row;
  justify-content: space-between;
  margin-bottom: -${({ theme }) => theme.space.sm}px;
`
