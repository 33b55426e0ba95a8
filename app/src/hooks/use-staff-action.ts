import { useMutation } from '@tanstack/react-query'

import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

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
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onSuccess: () => {
      onClose()
      // After the dialog has gone, as it takes its own toasts with it.
      setTimeout(() => toast.success(done))
    },
    // A refusal often means that a colleague was quicker.
    onSettled: () => void refreshAll(),
  })
  return {
    run: () => {
      if (!isPending) mutate()
    },
    busy: isPending,
  }
}
