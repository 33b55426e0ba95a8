import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { ListRow } from '@/components/common/rows'
import { endSession } from '@/store/session'

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings')
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ListRow
        icon="sign-out"
        label={t('signOut.label')}
        danger
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.label')}
        danger
        onConfirm={endSession}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
