import { useQuery } from '@tanstack/react-query'

import { getHealth } from '@/lib/api/sandbox'

/** Whether the server is a sandbox, where no real money moves. */
export function useIsSandbox(): boolean {
  const { data } = useQuery({
    queryKey: ['health'],
    queryFn: getHealth,
    staleTime: 'static',
  })
  return data?.mode === 'sandbox'
}
