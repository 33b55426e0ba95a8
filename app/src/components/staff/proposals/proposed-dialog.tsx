import { type ReactNode, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { justProposed } from '@/lib/api/staff'

/** Says that an action has not happened yet, whichever page it was asked on. */
export function ProposedDialog({
  onOpen,
}: {
  onOpen: (id: string) => void
}): ReactNode {
  const { t } = useTranslation('staffProposals')
  const id = useSyncExternalStore(justProposed.watch, justProposed.get)
  if (id === null) return null
  const close = (): void => justProposed.set(null)
  return (
    <ConfirmDialog
      visible
      title={t('proposed.title')}
      message={t('proposed.message')}
      confirmLabel={t('proposed.open')}
      cancelLabel={t('proposed.close')}
      onConfirm={() => {
        close()
        onOpen(id)
      }}
      onClose={close}
    />
  )
}
