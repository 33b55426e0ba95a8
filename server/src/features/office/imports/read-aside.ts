import { once } from 'node:events'
import { extname, join } from 'node:path'
import { Worker } from 'node:worker_threads'

import type { Text } from '@autoinvest/contract/text'

import { FileError } from '../../../files/file-error.ts'
import type { ImportFile, readImport } from './read.ts'

export type Reading =
  { file: ImportFile } | { refusal: { text: Text; line: number | null } }

/** TypeScript in a clone, and JavaScript in the package. */
const THREAD = join(
  import.meta.dirname,
  `read-thread${extname(import.meta.filename)}`
)

/** `readImport` in a thread of its own, since a large file takes seconds. */
export async function readAside(
  ...upload: Parameters<typeof readImport>
): Promise<ImportFile> {
  const thread = new Worker(THREAD, { workerData: upload })
  const [reading] = (await once(thread, 'message')) as [Reading]
  if ('file' in reading) return reading.file
  throw Object.assign(new FileError(reading.refusal.text), reading.refusal)
}
