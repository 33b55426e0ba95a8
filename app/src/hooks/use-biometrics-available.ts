import { useQuery } from '@tanstack/react-query'

import { biometrics } from '@/lib/device/biometrics'

/** Undefined until known. It is read again on a return from the phone's settings. */
export const useBiometricsAvailable = (): boolean | undefined =>
  useQuery({
    queryKey: ['biometrics'],
    queryFn: biometrics.available,
    staleTime: 0,
  }).data
