import type { NamedFile } from './files'

const REVOKE_AFTER_MS = 60_000

export async function saveFile({
  name,
  type,
  bytes,
}: NamedFile): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type }))
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_AFTER_MS)
}

export const canShareFiles = (): boolean =>
  navigator.canShare?.({
    files: [new File([], 'a.pdf', { type: 'application/pdf' })],
  }) ?? false

/** Downloads the file where the browser cannot share it, or will not any more. */
export async function shareFile(file: NamedFile): Promise<void> {
  if (!canShareFiles()) return saveFile(file)
  try {
    await navigator.share({
      files: [new File([file.bytes], file.name, { type: file.type })],
    })
  } catch (error) {
    if ((error as Error).name !== 'AbortError') await saveFile(file)
  }
}

/** The browser keeps nothing but what the saver downloaded herself. */
export function removeFiles(): void {}
