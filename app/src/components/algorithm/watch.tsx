import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Checkup } from '@autoinvest/contract/algorithm'

import { IconBadge, type IconName } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import type { Tone } from '@/lib/theme'

interface NoteProps {
  icon: IconName
  tone: Tone
  title: string
  text: string
}

function Note({ icon, tone, title, text }: NoteProps): ReactElement {
  return (
    <Row align="flex-start">
      <IconBadge name={icon} tone={tone} />
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="secondary">
          {text}
        </Text>
      </Column>
    </Row>
  )
}

const LOOKS: Record<Checkup['state'], Pick<NoteProps, 'icon' | 'tone'>> = {
  on_course: { icon: 'check', tone: 'success' },
  empty: { icon: 'clock', tone: 'neutral' },
  closing: { icon: 'withdrawal', tone: 'neutral' },
  halted: { icon: 'pause', tone: 'warning' },
  waiting: { icon: 'clock', tone: 'info' },
  due: { icon: 'clock', tone: 'info' },
  rebalancing: { icon: 'scale', tone: 'info' },
}

function BrakeNote({
  steps,
  volatility,
  ...brake
}: NonNullable<Checkup['brake']>): ReactElement {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  const percent = (share: string): string =>
    format.percent(share, { places: 0 })
  const { shares, usualShares, stepsDownAbove, stepsBackBelow } = brake
  const level = Number(volatility)
  const isDue =
    level > Number(stepsDownAbove ?? Infinity) || level < Number(stepsBackBelow)
  const triggers = [
    stepsBackBelow && t('brake.easesAt', { level: percent(stepsBackBelow) }),
    stepsDownAbove &&
      t(steps > 0 ? 'brake.tightensAt' : 'brake.startsAt', {
        level: percent(stepsDownAbove),
      }),
  ]
  const sentences = [
    steps > 0 &&
      t('brake.holding', {
        shares: percent(shares),
        usual: percent(usualShares),
      }),
    volatility
      ? t('brake.swings', { level: percent(volatility) })
      : t('brake.learning'),
    ...(isDue ? [t('brake.resting')] : triggers),
  ]
  return (
    <Note
      icon="shield"
      tone={steps > 0 ? 'warning' : 'neutral'}
      title={steps > 0 ? t('brake.on', { step: steps }) : t('brake.ready')}
      text={sentences.filter(Boolean).join(' ')}
    />
  )
}

function LandingNote({
  steps,
  nextStep,
  nextStepOn,
}: NonNullable<Checkup['landing']>): ReactElement {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  const waiting = nextStep === 1 ? 'ahead' : 'late'
  const stage = steps > 0 ? 'first' : waiting
  return (
    <Note
      icon="landing"
      tone={steps > 0 ? 'info' : 'neutral'}
      title={steps > 0 ? t('landing.on', { step: steps }) : t('landing.ready')}
      text={
        nextStepOn
          ? t(`landing.${stage}`, { day: format.longDay(nextStepOn) })
          : t('landing.second')
      }
    />
  )
}

/** What the algorithm is doing with a goal now, and what comes next. */
export function Watch({
  state,
  drift,
  threshold,
  furthest,
  brake,
  landing,
}: Checkup): ReactElement {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  const limits = {
    drift: format.percent(drift, { places: 1 }),
    threshold: format.percent(threshold),
  }

  function whyNothing(): string {
    if (Number(drift) < 0.0005) return t('state.on_course.exact', limits)
    const gap = Math.abs(
      Number(furthest?.weight) - Number(furthest?.targetWeight)
    )
    // The page shows kinds of holding, whose gap may be far wider than any one fund's.
    if (!furthest || gap < Number(drift) + 0.005)
      return t('state.on_course.text', limits)
    return t('state.on_course.spread', {
      ...limits,
      kind: t(`kinds.${furthest.kind}`),
      share: format.percent(furthest.weight, { places: 0 }),
      planned: format.percent(furthest.targetWeight, { places: 0 }),
    })
  }

  return (
    <Column gap="lg">
      <Note
        {...LOOKS[state]}
        title={t(`state.${state}.title`)}
        text={state === 'on_course' ? whyNothing() : t(`state.${state}.text`)}
      />
      {brake && state !== 'closing' && <BrakeNote {...brake} />}
      {landing && state !== 'closing' && <LandingNote {...landing} />}
    </Column>
  )
}
