import type { PropsWithChildren, ReactElement } from 'react'

import { translated } from '@autoinvest/contract/text'

import { useLanguage } from '@/hooks/use-language'

import { Column } from './layout'
import { Text, type TextProps } from './text'

export interface FieldProps {
  label: string
  hint?: string
  /** A sentence, or a message declared with `says`. It replaces the hint. */
  error?: string
}

interface NoteProps extends Omit<FieldProps, 'label'> {
  id?: string
  align?: TextProps['align']
}

export function FieldNote({
  hint,
  error,
  ...rest
}: NoteProps): ReactElement | null {
  const language = useLanguage()
  if (error) {
    return (
      <Text key="error" variant="small" color="loss" role="alert" {...rest}>
        {translated(error, language) ?? error}
      </Text>
    )
  }
  return hint ? (
    <Text variant="small" color="secondary" {...rest}>
      {hint}
    </Text>
  ) : null
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: PropsWithChildren<FieldProps & { noteId?: string }>): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      <FieldNote id={noteId} hint={hint} error={error} />
    </Column>
  )
}
