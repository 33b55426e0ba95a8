import { useMutation } from '@tanstack/react-query'
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'

import { useOneAtATime } from '@/hooks/use-one-at-a-time'
import { ApiError } from '@/lib/api/errors'

export interface Submission {
  submit: () => Promise<void>
  busy: boolean
  /** The server's refusal, where it names none of the form's fields. */
  refusal: string | null
}

/** Sends a valid form by an `inline` call, and puts a refusal beside its field. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown>
): Submission {
  const { mutateAsync, isPending, data } = useMutation({
    // The values may hold a password.
    gcTime: 0,
    async mutationFn(values: Output): Promise<string | null> {
      try {
        await send(values)
        return null
      } catch (error) {
        if (!(error instanceof ApiError) || error.failure !== 'refused')
          throw error
        const field = String(error.body.field) as FieldPath<Input>
        if (!(field in form.getValues())) return error.message
        form.setError(field, { message: error.message }, { shouldFocus: true })
        return null
      }
    },
  })
  const submit = useOneAtATime(
    form.handleSubmit(async values => {
      // A failure has been shown in a toast.
      if (!isPending) await mutateAsync(values).catch(() => {})
    })
  )
  return {
    submit: () => submit(),
    busy: isPending,
    refusal: data ?? null,
  }
}
