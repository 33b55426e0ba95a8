// What a bank's words and codes mean. Each gives null for one that it does not know.
import { plain } from '@autoinvest/core/text/plain'
import { folded } from '../../table.ts'

export type Direction = 'in' | 'out'

const IN_CODE = /^(?:c|cr|crdt|k|kr|p|i|in)$/
const OUT_CODE = /^(?:d|db|dr|dbit|o|v|out)$/
const IN_WORD =
  /\b(?:prichoz|prichadz|prijem\b|prijmy|prijat|pripsa|pripis|dosl[aey]|vklad|kredit|credit|incoming|inbound|inflow|income|received|deposit|money in)/
const OUT_WORD =
  /\b(?:odchoz|odchadz|vyda[jv]|vydej|odeslan|odoslan|odepsa|odpis|vyber|poplat|debet|debit|outgoing|outbound|outflow|expense|sent\b|withdraw|money out|fee\b)/

export function directionOf(cell: string): Direction | null {
  if (/^(?:\+|[-−–])1?$/.test(cell)) return cell.startsWith('+') ? 'in' : 'out'
  const [code, words] = [folded(cell), plain(cell)]
  const isIn = IN_CODE.test(code) || IN_WORD.test(words)
  const isOut = OUT_CODE.test(code) || OUT_WORD.test(words)
  if (isIn === isOut) return null
  return isIn ? 'in' : 'out'
}

export function yesOrNo(cell: string): boolean | null {
  const word = folded(cell)
  if (/^(?:ano|a|yes|y|true|pravda|1)$/.test(word)) return true
  return /^(?:ne|nie|n|no|false|nepravda|0)$/.test(word) ? false : null
}

const DONE =
  '(?:zauctovan[oaey]|proveden[oay]?|z?realizovan[oaey]|[sz]pracovan[oaey]|dokoncen[oaey]|uskutecnen[oay]|vykonan[oaey]|vyporadan[oay]|book|booked|posted|completed?|settled|cleared|executed|processed|done|ok)'
const IS_DONE = new RegExp(`^${DONE}(?:platba|transakce|transakcia)?$`)
const IS_NOT_DONE = new RegExp(
  `^(?:dosud|zatim|zatial|jeste)?(?:ne|not|notyet|un)${DONE}|^(?:ceka|caka|blok|rezerv|[sz]pracovavase|(?:ve?|ke|na)[sz]pracovani|n?a?planovan|zamitnut|zamietnut|odmitnut|zrusen|pending|pdng|info$|futr|awaiting|waiting|blocked|reserved|onhold|hold$|authori[sz]|autoriz|processing|inprogress|scheduled|declined|rejected|cancell?ed|failed)`
)

/** Whether a state such as "Zaúčtováno" or "Pending" is that of a booked line. */
export function isBookedState(cell: string): boolean | null {
  const word = folded(cell)
  if (IS_DONE.test(word)) return true
  return IS_NOT_DONE.test(word) ? false : null
}

export const saysReversal = (type: string): boolean =>
  /storn|reversal/i.test(type)

/** "Vrácení odchozí platby" names the direction of an earlier line, not its own. */
export const saysUndoing = (type: string): boolean =>
  saysReversal(type) || /\bvra[ct]|refund|return/.test(plain(type))
