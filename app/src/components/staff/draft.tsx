import {
  type ComponentProps,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useReducer,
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

const CountDraft = createContext<(change: number) => void>(() => {})

/** One guard for a page of several forms, so that leaving it asks only once. */
export function Drafts({ children }: PropsWithChildren): ReactElement {
  const [count, add] = useReducer((sum, change: number) => sum + change, 0)
  return (
    <CountDraft value={add}>
      {children}
      <DraftGuard unsaved={count > 0} />
    </CountDraft>
  )
}

/** Tells the `Drafts` around a form whether it has unsaved text. */
export function useReportDraft(unsaved: boolean): void {
  const add = use(CountDraft)
  useEffect(() => {
    if (!unsaved) return
    add(1)
    return () => add(-1)
  }, [add, unsaved])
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
