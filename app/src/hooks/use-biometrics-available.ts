import { useQuery } from '@tanstack/react-query'

import { biometrics } from '@/lib/device/biometrics'
import { passkeys } from '@/lib/device/passkeys'

/** Undefined until known. It is read again on a return from the phone's settings. */
export const useBiometricsAvailable = (): boolean | undefined =>
  useQuery({
    queryKey: ['biometrics'],
    queryFn: () => passkeys.available() || biometrics.available(),
    staleTime: 0,
  }).data
