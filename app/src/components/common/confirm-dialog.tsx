import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isByMenu, isGoingBack } from '@/hooks/use-go'

import { Button } from './button'
import { Dialog } from './dialog'
import { Column } from './layout'
import type { SheetProps } from './sheet-body'
import { Text } from './text'

interface Props extends SheetProps {
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => unknown
  danger?: boolean
  busy?: boolean
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  children,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog {...dialog}>
      <Text color="secondary">{message}</Text>
      {children}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="quiet"
          onPress={dialog.onClose}
        />
      </Column>
    </Dialog>
  )
}

interface GuardProps {
  unsaved?: boolean
  /** Takes the place of every kind of Back, in a screen with steps. */
  stepBack?: () => void
}

/**
 * Asks before Back or the side navigation throws away a form's unsaved text.
 * Moving on with `go.to`, `go.replace` or `go.backTo` is never held up.
 */
export function LeaveGuard({ unsaved, stepBack }: GuardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [held, setHeld] = useState<NavigationAction | null>(null)

  usePreventRemove(unsaved || !!stepBack, ({ data: { action } }) => {
    if (stepBack && isGoingBack(action)) stepBack()
    else if (unsaved && (isGoingBack(action) || isByMenu(action)))
      setHeld(action)
    else navigation.dispatch(action)
  })

  return (
    <ConfirmDialog
      visible={held !== null}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      danger
      onClose={() => setHeld(null)}
      onConfirm={() => held && navigation.dispatch(held)}
    />
  )
}
