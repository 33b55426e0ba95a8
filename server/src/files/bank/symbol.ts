import type { StatementItem } from './statement.ts'

/** `VS:123`, `/VS123/SS/KS`, `/VS/123`, `v.s. 123`, `var. symbol 123`. */
const LABELLED =
  /(?<!\p{L})(?:v\.? ?s\.?|var(?:iabiln[ií]|iable|\.) ?sym(?:bol|\.)?)[ :/=]{0,3}(\d{1,10})(?!\d)/giu

/** Leading zeros mean nothing, and all zeros means no symbol. */
export function plainSymbol(digits: string): string | null {
  return digits.replace(/^0+/, '') || null
}

/**
 * The symbol from its own field, or else from the references and messages in
 * the order given. A bare number in a text is not a symbol.
 */
export function findSymbol(
  field: string,
  texts: readonly string[]
): Pick<StatementItem, 'variableSymbol' | 'symbolsConflict'> {
  const labelled = texts.flatMap(text =>
    [...text.matchAll(LABELLED)].map(match => match[1] ?? '')
  )
  const [first = null, ...others] = [field, ...labelled]
    .map(plainSymbol)
    .filter(symbol => symbol !== null)
  return {
    variableSymbol: first,
    symbolsConflict: others.some(symbol => symbol !== first),
  }
}
