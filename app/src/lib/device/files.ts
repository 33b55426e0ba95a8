import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface NamedFile {
  name: string
  type: keyof typeof UTIS
  bytes: ArrayBuffer
}

const UTIS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
  'application/zip': 'public.zip-archive',
  'application/octet-stream': 'public.data',
}

const folder = (): Directory => new Directory(Paths.cache, 'documents')

/** Writes a file into the app's own cache, and gives its address. */
export function keepFile({ name, bytes }: NamedFile): string {
  folder().create({ idempotent: true })
  const file = new File(folder(), name)
  file.create({ overwrite: true })
  file.writeSync(new Uint8Array(bytes))
  return file.uri
}

export const shareFile = (file: NamedFile): Promise<void> =>
  shareAsync(keepFile(file), { mimeType: file.type, UTI: UTIS[file.type] })

/** On a phone, saving is one of the share sheet's choices. */
export const saveFile = shareFile

export const canShareFiles = (): boolean => true

export function removeFiles(): void {
  if (folder().exists) folder().delete()
}
