import { ibanOf } from '@autoinvest/contract/account-number'
import type { Day } from '@autoinvest/core/calendar/days'
import { dayFrom } from '../dates.ts'
import { FileError, shown } from '../file-error.ts'
import { splitLines } from '../lines.ts'
import { namesAccount } from './account.ts'
import {
  addsUp,
  bankIdOf,
  freeText,
  type ItemKind,
  type Statement,
  type StatementItem,
} from './statement.ts'
import { findSymbol } from './symbol.ts'

interface Line {
  number: number
  text: string
}

/** A 074 header with its 075 items and the notes under each. */
interface Block {
  header: Line
  items: (Line & { notes: string[] })[]
}

const MAX_NOTES = 10
const BALANCES = /^.{39}\d{6}(\d{14})([-+0])(\d{14})([-+0])\d{14}[-+0]/
const ITEM = /^075\d{32}.{13}\d{13}[\d ]{10}[\d ]{26}/
const CURRENCIES: Record<string, string> = { '0978': 'EUR', '0840': 'USD' }
const KINDS: Record<string, ItemKind> = {
  1: 'debit',
  2: 'credit',
  3: 'debit_reversal',
  5: 'credit_reversal',
}

/** Positions count from 1, as in the banks' descriptions of the format. */
const at = ({ text }: Line, from: number, to: number = from): string =>
  text.slice(from - 1, to)

/** Some banks write the number's digits in another order, then the prefix. */
function unshuffled(digits: string): string {
  const number = [4, 5, 6, 7, 8, 3, 9, 1, 2, 0].map(index => digits[index])
  return digits.slice(10) + number.join('')
}

function blocksOf(text: string): Block[] {
  const blocks: Block[] = []
  splitLines(text).forEach((content, index) => {
    const line = { number: index + 1, text: content.normalize() }
    const block = blocks.at(-1)
    const notes = block?.items.at(-1)?.notes
    // Old systems end a file with a control character.
    if (/^[\s\p{Cc}]*$/u.test(content)) return
    if (content.startsWith('074')) blocks.push({ header: line, items: [] })
    else if (block && ITEM.test(content))
      block.items.push({ ...line, notes: [] })
    else if (/^07[89]/.test(content) && notes && notes.length < MAX_NOTES)
      notes.push(content.slice(3))
    else if (!content.startsWith('076')) throw strayLine(line, Boolean(block))
  })
  return blocks
}

function strayLine(line: Line, underHeader: boolean): FileError {
  return new FileError(
    underHeader
      ? {
          cs: `„${shown(line.text)}“ není úplný záznam GPC, který sem patří.`,
          en: `"${shown(line.text)}" is not a whole GPC record that belongs here.`,
        }
      : {
          cs: 'Výpis GPC musí začínat záznamem 074.',
          en: 'A GPC statement must start with a 074 record.',
        },
    line.number
  )
}

function dayOf(digits: string): Day | null {
  const [, date, month, year] = /^(\d\d)(\d\d)(\d\d)$/.exec(digits) ?? []
  return dayFrom(year, month, date)
}

function bookingDate(line: Line): Day {
  const due = at(line, 123, 128)
  const digits = /[1-9]/.test(due) ? due : at(line, 92, 97)
  const day = dayOf(digits)
  if (day) return day
  throw new FileError(
    {
      cs: `„${shown(digits)}“ není datum ve tvaru DDMMRR.`,
      en: `"${shown(digits)}" is not a date in the form DDMMYY.`,
    },
    line.number
  )
}

function kindOf(line: Line, codeFour: ItemKind): ItemKind {
  const code = at(line, 61)
  const kind = code === '4' ? codeFour : KINDS[code]
  if (kind) return kind
  throw new FileError(
    {
      cs: `Kód účtování ${code} není 1 až 5.`,
      en: `The posting code ${code} is not 1 to 5.`,
    },
    line.number
  )
}

function balancesOf(header: Line): Statement['balances'] {
  const match = BALANCES.exec(header.text)
  if (!match) return null
  const amount = (digits = '', sign = ''): bigint =>
    sign === '-' ? -BigInt(digits) : BigInt(digits)
  return {
    opening: amount(match[1], match[2]),
    closing: amount(match[3], match[4]),
  }
}

function statementOf(
  { header, items }: Block,
  codeFour: ItemKind,
  ownIban: string | undefined
): Statement {
  const own = at(header, 4, 19)
  const shuffled =
    ownIban &&
    !namesAccount(own, ownIban) &&
    namesAccount(unshuffled(own), ownIban)
  const account = (digits: string): string =>
    shuffled ? unshuffled(digits) : digits
  const owners = new Set([header, ...items].map(line => at(line, 4, 19)))
  return {
    line: header.number,
    format: 'gpc',
    accounts: [...owners].map(account),
    balances: balancesOf(header),
    closedOn: dayOf(at(header, 109, 114)) ?? undefined,
    unbooked: 0,
    items: items.map((line): StatementItem => ({
      line: line.number,
      kind: kindOf(line, codeFour),
      date: bookingDate(line),
      amount: BigInt(at(line, 49, 60)),
      currency: CURRENCIES[at(line, 119, 122)] ?? 'CZK',
      ...findSymbol(at(line, 62, 71).replaceAll(' ', ''), line.notes),
      bankId: bankIdOf(at(line, 36, 48)),
      otherIban: ibanOf(account(at(line, 20, 35)), at(line, 74, 77)),
      otherName: freeText(at(line, 98, 117)),
      message: freeText(...line.notes),
    })),
  }
}

/**
 * Reads ABO/GPC. Posting code 4 is a reversed debit at Fio and a reversed
 * credit at Česká spořitelna, so the reading that adds up wins.
 */
export function readGpc(text: string, ownIban?: string): Statement[] {
  return blocksOf(text).map(block => {
    const likeFio =
      at(block.header, 115, 128).includes('FIO') ||
      ownIban?.slice(4, 8) === '2010' ||
      block.items.some(line => at(line, 61) === '5')
    const [likely, other]: [ItemKind, ItemKind] = likeFio
      ? ['debit_reversal', 'credit_reversal']
      : ['credit_reversal', 'debit_reversal']
    const statement = statementOf(block, likely, ownIban)
    if (addsUp(statement)) return statement
    const reread = statementOf(block, other, ownIban)
    return addsUp(reread) ? reread : statement
  })
}
