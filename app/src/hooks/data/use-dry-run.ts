import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

import type { DryRun, ModelDraft } from '@autoinvest/contract/staff-market'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'

import { dryRunRange } from '@/lib/api/staff-market'

export interface Tally {
  goals: number
  affected: number
  funds: Map<string, { sold: Money; bought: Money }>
  finished: boolean
}

interface DryRunner {
  /** The sums so far, if they belong to the draft as it now stands. */
  tally?: Tally
  running: boolean
  start: () => void
}

/** Walks the server's ranges of goals and adds them up. An edit stops it. */
export function useDryRun(draft: ModelDraft): DryRunner {
  const key = JSON.stringify(draft)
  const [result, setResult] = useState<{ key: string; tally: Tally }>()
  const stopper = useRef<AbortController>(null)
  useEffect(() => () => stopper.current?.abort(), [key])

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { signal } = (stopper.current = new AbortController())
      const sums: Tally = {
        goals: 0,
        affected: 0,
        funds: new Map(),
        finished: false,
      }
      for (let cursor: string | null = null; !sums.finished;) {
        const range: DryRun | void = await dryRunRange(
          draft,
          cursor,
          signal
        ).catch(error => {
          if (!signal.aborted) throw error
        })
        if (!range) return
        for (const { isin, soldCzk, boughtCzk } of range.funds) {
          const { sold = 0n, bought = 0n } = sums.funds.get(isin) ?? {}
          sums.funds.set(isin, {
            sold: sold + parseMoney(soldCzk),
            bought: bought + parseMoney(boughtCzk),
          })
        }
        sums.goals += range.goals
        sums.affected += range.affected
        cursor = range.nextCursor
        sums.finished = cursor === null
        setResult({ key, tally: { ...sums } })
      }
    },
  })
  return {
    tally: result?.key === key ? result.tally : undefined,
    running: isPending,
    start: mutate,
  }
}
