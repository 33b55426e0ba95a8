import type { Text } from '@autoinvest/contract/text'

import { FileError } from './file-error.ts'

const MAX_TEXT_LENGTH = 40_000_000
const MAX_LINES = 600_000
const MAX_LINE_LENGTH = 10_000

export function tooLarge(limit: number): FileError {
  const megabytes = limit / 1_000_000
  return new FileError({
    cs: `Soubor je větší než ${megabytes} MB. Rozdělte ho na kratší období.`,
    en: `The file is larger than ${megabytes} MB. Split it into shorter periods.`,
  })
}

export function tooMany(limit: number, things: Text): FileError {
  return new FileError({
    cs: `Soubor má více než ${limit} ${things.cs}. Rozdělte ho na kratší období.`,
    en: `The file has more than ${limit} ${things.en}. Split it into shorter periods.`,
  })
}

/** The lines of a text file, whatever ends them, within the size limits. */
export function splitLines(text: string): string[] {
  if (text.length > MAX_TEXT_LENGTH) throw tooLarge(MAX_TEXT_LENGTH)
  const lines = text.split(/\r\n|\n|\r/, MAX_LINES + 1)
  if (lines.length > MAX_LINES) {
    throw tooMany(MAX_LINES, { cs: 'řádků', en: 'lines' })
  }
  const long = lines.findIndex(line => line.length > MAX_LINE_LENGTH)
  if (long >= 0) {
    throw new FileError(
      {
        cs: `Řádek je delší než ${MAX_LINE_LENGTH} znaků.`,
        en: `The line is longer than ${MAX_LINE_LENGTH} characters.`,
      },
      long + 1
    )
  }
  return lines
}
