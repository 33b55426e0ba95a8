import { type ReactElement, useMemo, useState } from 'react'
import Pdf from 'react-native-pdf'
import styled from 'styled-components/native'

import { keepFile, type NamedFile } from '@/lib/device/files'

export interface PdfViewProps {
  file: NamedFile
  title: string
  /** Shown where the document cannot be. */
  fallback: ReactElement
}

export function PdfView({ file, fallback }: PdfViewProps): ReactElement {
  const [failed, setFailed] = useState(false)
  const source = useMemo(() => ({ uri: keepFile(file) }), [file])
  if (failed) return fallback
  return <Pages source={source} fitPolicy={0} onError={() => setFailed(true)} />
}

const Pages = styled(Pdf)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`
