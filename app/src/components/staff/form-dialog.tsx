import type { ReactElement, ReactNode } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { useStaffAction } from '@/hooks/use-staff-action'

import { DraftDialog } from './draft'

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
  const { run, busy } = useStaffAction(
    () => action(form.getValues()),
    done,
    dialog.onClose
  )
  const submit = form.handleSubmit(run)
  return (
    <DraftDialog
      {...dialog}
      unsaved={form.formState.isDirty}
      busy={busy}
      onConfirm={submit}
    >
      {children(submit)}
    </DraftDialog>
  )
}
