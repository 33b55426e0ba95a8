import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { AuditAction } from '@autoinvest/contract/audit-words'
import { staffReason } from '@autoinvest/contract/staff'

import { Button, type ButtonProps } from '@/components/common/button'
import { Input } from '@/components/common/text-field'
import { useStaffAction } from '@/hooks/use-staff-action'

import { DraftDialog } from './draft'
import { May } from './may'

export interface ActionProps {
  title: string
  /** What will happen, as a whole sentence. */
  message: string
  confirmLabel: string
  /** The toast after it has succeeded. */
  done: string
  /** Demands a reason. A text replaces the field's label. */
  reason?: boolean | string
  /** The reason goes to the client. Otherwise it is for staff alone, and its field says which. */
  clientReads?: boolean
  danger?: boolean
  /** A refusal is shown in a toast, and the dialog stays open. */
  action: (reason: string) => Promise<unknown>
  /** One of the further fields has been filled in. */
  unsaved?: boolean
  /** Details, or further fields. */
  children?: ReactNode
}

/** Asks before a staff action, runs it, and reads the page and the queues again. */
export function ActionDialog({
  done,
  reason: asks,
  clientReads,
  unsaved,
  action,
  onClose,
  children,
  ...dialog
}: ActionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('staff')
  const [reason, setReason] = useState('')
  const [tried, setTried] = useState(false)
  const fault = asks ? staffReason.safeParse(reason).error : undefined
  const { run, busy } = useStaffAction(
    () => action(reason.trim()),
    done,
    onClose
  )

  function confirm(): void {
    setTried(true)
    if (!fault) run()
  }

  return (
    <DraftDialog
      {...dialog}
      unsaved={unsaved || reason.trim() !== ''}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      {children}
      {!!asks && (
        <Input
          label={asks === true ? t('reason') : asks}
          hint={t(clientReads ? 'readBy.client' : 'readBy.staff')}
          value={reason}
          error={tried ? fault?.issues[0]?.message : undefined}
          onChangeText={setReason}
          onSubmit={confirm}
        />
      )}
    </DraftDialog>
  )
}

type Props = Omit<ActionProps, 'confirmLabel'> &
  Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'disabled'> & {
    /** Hides it from the roles that may not do this. An auditor never sees it. */
    does?: AuditAction
  }

/** A compact button that opens an `ActionDialog`. */
export function ActionButton({
  label,
  variant = 'quiet',
  icon,
  disabled,
  does,
  ...dialog
}: Props): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <May does={does}>
      <Button
        {...{ label, variant, icon, disabled }}
        compact
        needsNetwork
        onPress={() => setOpen(true)}
      />
      {open && (
        <ActionDialog
          {...dialog}
          confirmLabel={label}
          onClose={() => setOpen(false)}
        />
      )}
    </May>
  )
}
