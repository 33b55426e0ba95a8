import { readFile } from 'node:fs/promises'

import type { Font } from 'fontkit'

export interface Fonts {
  regular: Font
  bold: Font
}

/** Latin with Vietnamese, Greek, Cyrillic, punctuation, currencies and signs. */
const RANGES = [
  [0x20, 0x2ff],
  [0x370, 0x52f],
  [0x1e00, 0x1eff],
  [0x2010, 0x22ff],
] as const

const CODE_POINTS = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index)
)

/** Without its layout tables Inter sets text some thirty times as fast. */
async function loadFont(weight: string): Promise<Font> {
  const { create } = await import('fontkit')
  const { default: subsetFont } = await import('subset-font')
  const file = import.meta.resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`
  )
  const options = {
    targetFormat: 'sfnt',
    noLayoutClosure: true,
    noHinting: true,
    dropTables: ['GSUB', 'GPOS', 'GDEF'],
  } as const
  const font = create(
    await subsetFont(
      await readFile(new URL(file)),
      String.fromCodePoint(...CODE_POINTS),
      options
    )
  ) as Font
  // A glyph first met as part of another would lose its letter in copied text.
  for (const point of CODE_POINTS) font.glyphForCodePoint(point)
  return font
}

let loading: Promise<Fonts> | undefined

/** Loaded on first use and shared by every document. */
export function loadFonts(): Promise<Fonts> {
  loading ??= Promise.all([
    loadFont('400Regular'),
    loadFont('600SemiBold'),
  ]).then(([regular, bold]) => ({ regular, bold }))
  return loading
}

/** A person's own text as it can be printed: emoji go, and any other unknown letter is `?`. */
export function printable(text: string, { regular }: Fonts): string {
  const letters = [...text.normalize('NFC').replace(/\s+/g, ' ')].map(
    letter => {
      if (regular.hasGlyphForCodePoint(letter.codePointAt(0)!)) return letter
      return /[\p{L}\p{N}]/u.test(letter) ? '?' : ''
    }
  )
  return letters.join('').trim()
}
