import { useMutation } from '@tanstack/react-query'

import { useConfirmation } from '@/hooks/use-confirmation'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { useOneAtATime } from '@/hooks/use-one-at-a-time'
import type { CallOptions } from '@/lib/api/create-api'
import { haptics } from '@/lib/device/haptics'
import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

export interface ConfirmedRequest<Request> {
  /** Asks for biometrics or the password, saying what for, and then sends. */
  send: (request: Request, purpose: string) => Promise<void>
  busy: boolean
}

/** A money request that needs a confirmation, and is safe to send again. */
export function useConfirmedRequest<Request, Reply>(
  call: (request: Request, options: CallOptions) => Promise<Reply>,
  onDone: (reply: Reply) => unknown
): ConfirmedRequest<Request> {
  const confirm = useConfirmation()
  const keys = useIdempotencyKey()
  const { mutate, isPending } = useMutation({
    mutationFn: ([request, confirmation]: [Request, string]) =>
      call(request, { confirmation, idempotencyKey: keys.keyFor(request) }),
    onSuccess: async reply => {
      keys.reset()
      haptics.success()
      await onDone(reply)
    },
    // A refusal often means that what is on screen is out of date.
    onSettled: () => void refreshAll(),
  })
  const send = useOneAtATime(async (request: Request, purpose: string) => {
    if (isPending) return
    // Its offer to try again must not race this attempt.
    toast.dropFailure()
    const confirmation = await confirm(purpose)
    if (confirmation) mutate([request, confirmation])
  })
  return { send, busy: isPending }
}
