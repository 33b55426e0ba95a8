import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog, LeaveGuard } from '@/components/common/confirm-dialog'

interface GuardProps {
  unsaved: boolean
}

/** Asks before Back, the menu, a reload or a closed tab discards a draft. */
export function DraftGuard({ unsaved }: GuardProps): ReactElement {
  useEffect(() => {
    if (!unsaved) return
    const ask = (event: Event): void => event.preventDefault()
    window.addEventListener('beforeunload', ask)
    return () => window.removeEventListener('beforeunload', ask)
  }, [unsaved])
  return <LeaveGuard unsaved={unsaved} />
}

type DialogProps = GuardProps &
  Omit<ComponentProps<typeof ConfirmDialog>, 'visible'>

/** A dialog with fields, which asks before closing would discard them. */
export function DraftDialog({
  unsaved,
  onClose,
  ...dialog
}: DialogProps): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ConfirmDialog
        {...dialog}
        visible
        onClose={unsaved ? () => setAsking(true) : onClose}
      />
      <ConfirmDialog
        visible={asking}
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.stay')}
        danger
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
      <DraftGuard unsaved={unsaved} />
    </>
  )
}
