import { useMutation } from '@tanstack/react-query'

import { useOneAtATime } from '@/hooks/use-one-at-a-time'
import { waitsForColleague } from '@/lib/api/staff'
import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

/** What an action answers when the usual toast would not be true. */
export interface Outcome {
  done: string
}

interface StaffAction {
  run: () => void
  busy: boolean
}

/** Runs a dialog's action. Success closes the dialog and toasts `done`; a refusal leaves it open. */
export function useStaffAction(
  action: () => Promise<unknown>,
  done: string,
  onClose: () => void
): StaffAction {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: action,
    onSuccess: result => {
      onClose()
      // After the dialog has gone, as it takes its own toasts with it.
      setTimeout(() =>
        toast.success((result as Partial<Outcome> | null)?.done ?? done)
      )
    },
    onError: error => waitsForColleague(error) && onClose(),
    // A refusal often means that a colleague was quicker.
    onSettled: () => void refreshAll(),
  })
  const run = useOneAtATime(async () => {
    // A failure has been shown in a toast.
    if (!isPending) await mutateAsync().catch(() => {})
  })
  return { run: () => void run(), busy: isPending }
}
