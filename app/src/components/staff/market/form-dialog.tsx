import { useMutation } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

interface Props<Input extends FieldValues, Output> {
  title: string
  message: string
  confirmLabel: string
  /** The toast after it has succeeded. */
  done: string
  form: UseFormReturn<Input, unknown, Output>
  /** Gets the fields as typed, once they are valid. */
  action: (typed: Input) => Promise<unknown>
  onClose: () => void
  children: (submit: () => unknown) => ReactNode
}

/** A staff action that takes a form. A refusal leaves it open, with what was typed. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  action,
  done,
  children,
  ...dialog
}: Props<Input, Output>): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: () => action(form.getValues()),
    onSuccess: () => {
      dialog.onClose()
      setTimeout(() => toast.success(done))
    },
    onSettled: () => void refreshAll(),
  })
  const submit = form.handleSubmit(() => isPending || mutate())
  return (
    <ConfirmDialog {...dialog} visible busy={isPending} onConfirm={submit}>
      {children(submit)}
    </ConfirmDialog>
  )
}
