import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'

import { Pill } from '@/components/common/amount'
import { Row } from '@/components/common/layout'
import type { Tone } from '@/lib/theme'

const TONES = {
  notStarted: 'info',
  reached: 'success',
  onTrack: 'success',
  uncertain: 'warning',
  offTrack: 'warning',
  datePassed: 'neutral',
  closing: 'neutral',
  closed: 'neutral',
} satisfies Record<string, Tone>

export function TrackPill({
  goal,
}: {
  goal: Pick<Goal, 'status'> & Partial<Goal>
}): ReactElement | null {
  const { t } = useTranslation('home')
  const ending = goal.closing ? 'closing' : goal.track
  const state = goal.status === 'closed' ? 'closed' : ending
  return state ? (
    <Row>
      <Pill label={t(`track.${state}`)} tone={TONES[state]} />
    </Row>
  ) : null
}
