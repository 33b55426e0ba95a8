import { type ComponentType, type ReactElement, Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { EmailSync } from '@/components/account/email-sync'
import { LanguageSync } from '@/components/account/language-sync'
import { PasswordDialog } from '@/components/account/password-dialog'
import { SignUpGuide } from '@/components/account/sign-up-guide'
import { PlannedUpload } from '@/components/goals/planned-upload'
import { CheckoutWatcher } from '@/components/money/checkout-watcher'
import { NoticeWatcher } from '@/components/notices/notice-watcher'

/**
 * Components that run beside the screens while a client is signed in, such as
 * watchers and dialog hosts. They load after the first screen.
 */
const COMPANIONS: ComponentType[] = [
  SignUpGuide,
  LanguageSync,
  EmailSync,
  NoticeWatcher,
  CheckoutWatcher,
  PasswordDialog,
  PlannedUpload,
]

export default function Companions(): ReactElement[] {
  return COMPANIONS.map((Companion, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <Suspense>
        <Companion />
      </Suspense>
    </ErrorBoundary>
  ))
}
