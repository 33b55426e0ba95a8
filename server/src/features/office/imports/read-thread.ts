// The thread that `readAside` starts. It reads one file and ends.
import { parentPort, workerData } from 'node:worker_threads'

import { FileError } from '../../../files/file-error.ts'
import type { Reading } from './read-aside.ts'
import { readImport } from './read.ts'

function read(upload: Parameters<typeof readImport>): Reading {
  try {
    return { file: readImport(...upload) }
  } catch (error) {
    if (!(error instanceof FileError)) throw error
    return { refusal: { text: error.text, line: error.line } }
  }
}

parentPort!.postMessage(read(workerData))
