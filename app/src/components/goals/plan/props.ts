import type { Proposal } from '@/hooks/data/use-proposal'
import type { Draft } from '@/lib/utils/goal-draft'

/** What each section of the plan is given. */
export interface PlanProps {
  proposal: Proposal
  onChange: (changes: Partial<Draft>) => void
}
