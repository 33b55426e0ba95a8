import { useQuery } from '@tanstack/react-query'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { cs } from 'date-fns/locale/cs'
import { enGB } from 'date-fns/locale/en-GB'

import type { Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import {
  nextWorkingDay,
  settlementDay,
} from '@autoinvest/core/calendar/working-days'

import { healthQuery } from '@/lib/queries/staff'

import { useFormat } from './use-format'

/** How long ago an instant was by the server's clock, as `3 hours`. */
export function useWaited(): (since: string) => string {
  const { language } = useFormat()
  const now = useQuery(healthQuery).data?.now
  return since =>
    now
      ? formatDistanceStrict(now, since, {
          locale: language === 'cs' ? cs : enGB,
        })
      : ''
}

/** Staff have until the next working day ends; a withdrawal has the day promised to its saver. */
export function dueDayOf(queue: string, since: string): Day {
  const day = pragueDay(new Date(since))
  return queue === 'withdrawals' ? settlementDay(day) : nextWorkingDay(day)
}

/** Whether a day has passed by the server's clock. */
export function useOverdue(): (dueOn: Day) => boolean {
  const now = useQuery(healthQuery).data?.now
  return dueOn => !!now && dueOn < pragueDay(new Date(now))
}
