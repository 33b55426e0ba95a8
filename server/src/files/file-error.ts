import type { Text } from '@autoinvest/contract/text'

/** Why a file was refused, and on which line where one is to blame. */
export class FileError extends Error {
  readonly text: Text
  readonly line: number | null

  constructor(cause: Text, line: number | null = null) {
    const text =
      line === null
        ? cause
        : { cs: `Řádek ${line}: ${cause.cs}`, en: `Line ${line}: ${cause.en}` }
    super(text.en)
    this.name = 'FileError'
    this.text = text
    this.line = line
  }
}

/** The same refusal, naming the file of an archive that it is about. */
export function inEntry(
  error: FileError,
  entry: string | undefined
): FileError {
  if (entry === undefined) return error
  const { cs, en } = error.text
  const name = shown(entry)
  const named = new FileError({ cs: `${name}: ${cs}`, en: `${name}: ${en}` })
  return Object.assign(named, { line: error.line })
}

/** A value from a file, made short and printable for a message. */
export function shown(value: string): string {
  const start = value.slice(0, 40).replace(/\p{C}/gu, '?')
  return value.length > 40 ? `${start}…` : start
}
