import { type ReactElement, useState } from 'react'

import type { AuditAction } from '@autoinvest/contract/audit-words'

import { Button } from '@/components/common/button'

import { May } from './may'

interface Props {
  label: string
  does: AuditAction
  children: (close: () => void) => ReactElement
}

/** A compact button that opens a form's dialog, for the roles that may send it. */
export function DialogButton({ label, does, children }: Props): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <May does={does}>
      <Button
        label={label}
        variant="quiet"
        compact
        needsNetwork
        onPress={() => setOpen(true)}
      />
      {open && children(() => setOpen(false))}
    </May>
  )
}
