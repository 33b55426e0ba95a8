const BODY = /^[1-9]\d{8}$/

/** The nine digits before the check digit lie in this range, end excluded. */
export const SYMBOL_BODIES = { from: 100_000_000, to: 1_000_000_000 } as const

/** Damm's table: it catches every wrong digit and every swap of neighbours. */
const DAMM = [
  '0317598642',
  '7092154863',
  '4206871359',
  '1750983426',
  '6123045978',
  '3674209581',
  '5869720134',
  '8945362017',
  '9438617205',
  '2581436790',
]

function checkDigit(digits: string): string {
  return [...digits].reduce((row, digit) => DAMM[+row]![+digit]!, '0')
}

/** Ten digits that start with 1 to 9 and end in a check digit. */
export function variableSymbolFrom(body: number): string {
  const digits = String(body)
  if (!BODY.test(digits)) throw new RangeError(`${body} is not nine digits`)
  return digits + checkDigit(digits)
}
