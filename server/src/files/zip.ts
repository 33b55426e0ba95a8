import { crc32 } from 'node:zlib'
import { MAX_IMPORT_BYTES } from '@autoinvest/contract/import-kinds'
import { type UnzipFileInfo, unzipSync } from 'fflate'
import { FileError, shown } from './file-error.ts'
import { tooLarge, tooMany } from './lines.ts'

/** Folders, what systems leave behind, and what banks add for people to read. */
const NOT_DATA =
  /\/$|(?:^|[/\\])(?:\.[^./\\]|__MACOSX|thumbs\.db$|desktop\.ini$)|\.(?:pdf|html?|docx?|rtf|md|png|jpe?g|gif|xs[dl]t?|css|p7s|sig|cer|crt)$/i

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5)

const damaged = (): FileError =>
  new FileError({
    cs: 'Archiv ZIP je poškozený nebo chráněný heslem. Rozbalte ho a nahrajte soubory z něj.',
    en: 'The ZIP archive is damaged or has a password. Unpack it and import its files.',
  })

function refusePacked(name: string): void {
  if (
    !/\.(?:zip|gz|7z|rar|xlsx?|ods)$|^\[Content_Types]\.xml$|^mimetype$/i.test(
      name
    )
  )
    return
  throw new FileError({
    cs: `Sešit ani archiv v archivu číst neumíme (${shown(name)}). Sešit uložte jako CSV, archiv rozbalte.`,
    en: `A workbook, or an archive in an archive, cannot be read (${shown(name)}). Save a workbook as CSV, and unpack an archive.`,
  })
}

/** fflate ignores checksums, so each file's is looked for in the archive's index. */
function isIntact(archive: Buffer, content: Uint8Array): boolean {
  const checksum = Buffer.alloc(4)
  checksum.writeUInt32LE(crc32(content))
  return archive.lastIndexOf(checksum) >= 0
}

/** The data files of an archive by name, at most `limit` and 100 MB of them. */
export function filesIn(
  bytes: Uint8Array,
  limit: number
): [name: string, content: Uint8Array][] {
  const names = new Set<string>()
  let size = 0
  function filter({ name, originalSize }: UnzipFileInfo): boolean {
    if (NOT_DATA.test(name)) return false
    refusePacked(name)
    // The second of two files of one name would hide the first.
    if (names.has(name)) throw damaged()
    if (names.add(name).size > limit)
      throw tooMany(limit, { cs: 'souborů', en: 'files' })
    size += originalSize
    if (size > MAX_IMPORT_BYTES) throw tooLarge(MAX_IMPORT_BYTES)
    return true
  }
  let files
  try {
    files = Object.entries(unzipSync(bytes, { filter }))
  } catch (error) {
    throw error instanceof FileError ? error : damaged()
  }
  const archive = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  if (!files.every(([, content]) => isIntact(archive, content))) throw damaged()
  return files.sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }))
}
