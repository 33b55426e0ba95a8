import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/button'
import { downloadFile } from '@/lib/api/staff'

interface Props {
  label: string
  path: string
  params?: object
  fileName: string
}

export function DownloadButton({
  label,
  path,
  params,
  fileName,
}: Props): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: () => downloadFile(path, fileName, params),
  })
  return (
    <Button
      label={label}
      icon="download"
      variant="quiet"
      compact
      needsNetwork
      busy={isPending}
      onPress={mutate}
    />
  )
}
