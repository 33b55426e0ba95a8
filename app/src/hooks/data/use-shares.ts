import { useSuspenseQuery } from '@tanstack/react-query'
import { useState } from 'react'

import type { Goal } from '@autoinvest/contract/goals'
import type { NewSplit, SuggestedSplit } from '@autoinvest/contract/split'
import { wholePercents } from '@autoinvest/core/advice/mix'

import { goalsQuery } from '@/lib/queries/goals'
import { splitQuery } from '@/lib/queries/split'
import { staysOpen } from '@/lib/utils/goal-state'

export interface ShareLine {
  goal: Goal
  typed: string
  /** NaN while what is typed is no whole per cent. */
  percent: number
  /** What the last suggestion found that it needs a month; null if it shares the rest. */
  needsCzk?: string | null
}

export interface Shares {
  lines: ShareLine[]
  /** What is still to be given out; negative if too much is. */
  left: number
  isChanged: boolean
  asked: NewSplit
  type: (goalId: string, text: string) => void
  take: (suggested: SuggestedSplit) => void
  reset: () => void
}

const percentIn = (typed: string): number =>
  /^\d{0,3}$/.test(typed.trim()) ? Number(typed) : NaN

/** Her shares in whole per cent, with what she has changed and not saved. */
export function useShares(): Shares {
  const goals = useSuspenseQuery(goalsQuery).data.items.filter(staysOpen)
  const { parts } = useSuspenseQuery(splitQuery).data
  const [edits, setEdits] = useState<Record<string, string>>({})
  const [suggested, setSuggested] = useState<SuggestedSplit['parts']>([])
  const rounded =
    parts.length > 0 ? wholePercents(parts.map(part => Number(part.share))) : []
  const saved = (id: string): number =>
    rounded[parts.findIndex(part => part.goalId === id)] ?? 0

  const lines = goals.map(goal => {
    const typed = edits[goal.id] ?? String(saved(goal.id) || '')
    const needsCzk = suggested.find(part => part.goalId === goal.id)?.needsCzk
    return { goal, typed, percent: percentIn(typed), needsCzk }
  })
  return {
    lines,
    left: lines.reduce((left, line) => left - line.percent, 100),
    isChanged: lines.some(line => line.percent !== saved(line.goal.id)),
    asked: {
      parts: lines
        .filter(line => line.percent > 0)
        .map(line => ({ goalId: line.goal.id, share: line.percent / 100 })),
    },
    type: (goalId, text) => setEdits({ ...edits, [goalId]: text }),
    take: ({ parts: offered }) => {
      const percentOf = (id: string): number =>
        Math.round(
          Number(offered.find(part => part.goalId === id)?.share ?? 0) * 100
        )
      setEdits(
        Object.fromEntries(goals.map(({ id }) => [id, String(percentOf(id))]))
      )
      setSuggested(offered)
    },
    reset: () => {
      setEdits({})
      setSuggested([])
    },
  }
}
