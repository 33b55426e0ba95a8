import type { StoredFill } from '../../../db/tables/broker.ts'
import type { FillRow } from '../../../files/broker/fills.ts'
import type { Lined } from '../../../files/cells.ts'
import { FileError, shown } from '../../../files/file-error.ts'

type Row = Lined<FillRow>

const factsOf = (fill: Row | StoredFill): string =>
  [
    fill.date,
    fill.isin,
    fill.side,
    fill.units,
    fill.price,
    fill.commission,
  ].join()

const hasRate = (row: Row, fill: StoredFill): boolean =>
  row.rate === null || row.rate === fill.rate

function refuseChanged({ id, date, line }: Row): never {
  const name = id === null ? date : `${shown(id)} (${date})`
  throw new FileError(
    {
      cs: `Obchod ${name} už je uložený s jinými údaji. Uložený obchod se nemění: zrušte ho opačným obchodem a oběma novým řádkům dejte vlastní id.`,
      en: `The fill ${name} is already stored with other figures. A stored fill never changes: undo it with an opposite one, and give both new lines an id of their own.`,
    },
    line
  )
}

/**
 * Finds each line among the stored fills: by its day and id or, where one of
 * the two has no id, by its figures. A stored fill accounts for one line.
 */
export function recogniseFills(
  rows: readonly Row[],
  stored: readonly StoredFill[]
): Map<Row, StoredFill> {
  const known = new Map<Row, StoredFill>()
  const named = new Map(
    stored
      .filter(fill => fill.brokerId !== null)
      .map(fill => [`${fill.date} ${fill.brokerId}`, fill])
  )
  for (const row of rows) {
    const fill = row.id !== null && named.get(`${row.date} ${row.id}`)
    if (!fill) continue
    if (factsOf(fill) !== factsOf(row) || !hasRate(row, fill))
      refuseChanged(row)
    known.set(row, fill)
  }
  const taken = new Set(known.values())
  const alike = Map.groupBy(
    stored.filter(fill => !taken.has(fill)),
    factsOf
  )
  for (const row of rows.filter(each => !known.has(each))) {
    const fills = alike.get(factsOf(row)) ?? []
    const at = fills.findIndex(
      fill => (row.id === null || fill.brokerId === null) && hasRate(row, fill)
    )
    if (at >= 0) known.set(row, fills.splice(at, 1)[0]!)
  }
  return known
}

/**
 * Refuses a line that is known only by its figures while its ticket has room
 * for another such trade, unless the file shows that it repeats earlier ones.
 */
export function refuseLookalikes(
  rows: readonly Row[],
  known: ReadonlyMap<Row, StoredFill>,
  hasRoom: (row: Row) => boolean
): void {
  const doubtful = [...known]
    .filter(([row, fill]) => row.id === null || fill.brokerId === null)
    .map(([row]) => row)
    .filter(row => row.units > 0n && hasRoom(row))
  if (doubtful.length < known.size) return
  const further = new Set(rows.filter(row => !known.has(row)).map(factsOf))
  const row = doubtful.find(each => !further.has(factsOf(each)))
  if (!row) return
  throw new FileError(
    {
      cs: 'Stejný obchod už je uložený z jiného souboru a do pokynu by se vešel ještě jednou. Pokud je to tentýž, řádek smažte. Pokud je to další obchod, uveďte v souboru oba.',
      en: 'An equal fill is stored from another file, and its ticket has room for one more. If it is the same trade, delete the line. If it is a further one, list both in the file.',
    },
    row.line
  )
}
