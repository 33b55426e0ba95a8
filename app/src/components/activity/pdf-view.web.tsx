import { type ReactElement, useCallback } from 'react'

import type { PdfViewProps } from './pdf-view'

/** The browser's own viewer. Most phones' browsers have none for a frame. */
export function PdfView({ file, title, fallback }: PdfViewProps): ReactElement {
  const load = useCallback(
    (frame: HTMLIFrameElement) => {
      const url = URL.createObjectURL(
        new Blob([file.bytes], { type: file.type })
      )
      frame.src = `${url}#navpanes=0&view=FitH`
      return () => URL.revokeObjectURL(url)
    },
    [file]
  )
  if (!navigator.pdfViewerEnabled) return fallback
  return (
    <iframe
      ref={load}
      title={title}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  )
}
