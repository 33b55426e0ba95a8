import type { ReactElement } from 'react'

import type { Fact, Shown } from '@autoinvest/contract/proposals'

import { DetailRow } from '@/components/common/rows'
import { showSum } from '@/components/staff/bank/cells'
import { useFormat } from '@/hooks/use-format'
import type { Format } from '@/lib/utils/format'

export function showFact(format: Format, fact: Fact): string {
  if (typeof fact === 'string') return fact
  if ('day' in fact) return format.day(fact.day)
  if ('share' in fact) return format.rate(fact.share)
  if ('amount' in fact) return showSum(format, fact)
  return fact[format.language]
}

export function Facts({ facts }: Pick<Shown, 'facts'>): ReactElement {
  const format = useFormat()
  return (
    <>
      {facts.map(({ label, value }, index) => (
        <DetailRow
          key={index}
          label={label[format.language]}
          value={showFact(format, value)}
        />
      ))}
    </>
  )
}
