import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'

import type { Draft } from '@/lib/utils/goal-draft'

export type Step =
  'purpose' | 'target' | 'amounts' | 'dip' | 'crowns' | 'plan' | 'review'

/** What each step of the goal flow is given. */
export interface StepProps {
  title: string
  progress: ReactElement | null
  form: UseFormReturn<Draft, unknown, unknown>
  draft: Draft
  onChange: (changes: Partial<Draft>) => void
  onNext: () => unknown
}

/** What the step that saves is given. */
export interface Saving {
  busy: boolean
  error: Error | null
  onSave: () => unknown
}
