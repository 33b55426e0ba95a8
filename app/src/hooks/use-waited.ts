import { useQuery } from '@tanstack/react-query'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { cs } from 'date-fns/locale/cs'
import { enGB } from 'date-fns/locale/en-GB'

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
