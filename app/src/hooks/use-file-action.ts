import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError } from '@/lib/api/errors'
import { toast } from '@/lib/toast'

interface FileAction {
  busy: boolean
  run: (action: () => Promise<void>) => Promise<void>
}

/** Fetching a file and handing it to the device, with any failure told. */
export function useFileAction(): FileAction {
  const { t } = useTranslation('activity')
  const [busy, setBusy] = useState(false)
  return {
    busy,
    async run(action) {
      setBusy(true)
      await action().catch((error: unknown) => {
        // The API client has announced its own failures, except for being offline.
        if (!(error instanceof ApiError)) toast.error(t('file.failed'))
        else if (error.failure === 'offline') toast.error(error.message)
      })
      setBusy(false)
    },
  }
}
