import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

import { useConfirmation } from './use-confirmation'
import { useGo } from './use-go'
import { type Submission, useSubmit } from './use-submit'

/** Confirms and sends a form of My details. With a `done` to say, it goes back there. */
export function useDetailChange<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output, confirmation: string) => Promise<unknown>,
  { purpose, done }: { purpose: string; done?: string }
): Submission {
  const confirm = useConfirmation()
  const go = useGo()
  return useSubmit(form, async values => {
    const confirmation = await confirm(purpose)
    if (!confirmation) return
    await send(values, confirmation)
    await refreshAll()
    if (!done) return
    go.backTo('Details')
    toast.success(done)
  })
}
