import { type ReactElement, useMemo, useState } from 'react'
import Pdf from 'react-native-pdf'
import { useTheme } from 'styled-components/native'

import { keepFile, type NamedFile } from '@/lib/device/files'

export interface PdfViewProps {
  file: NamedFile
  title: string
  /** Shown where the document cannot be. */
  fallback: ReactElement
}

export function PdfView({ file, fallback }: PdfViewProps): ReactElement {
  const { colors } = useTheme()
  const [failed, setFailed] = useState(false)
  const source = useMemo(() => ({ uri: keepFile(file) }), [file])
  if (failed) return fallback
  return (
    <Pdf
      source={source}
      fitPolicy={0}
      onError={() => setFailed(true)}
      style={{ flex: 1, backgroundColor: colors.page }}
    />
  )
}
