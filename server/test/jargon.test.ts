import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import ts from 'typescript'
import { expect, test } from 'vitest'

import { JARGON } from '../../core/test/jargon.ts'

const ROOT = join(import.meta.dirname, '../..')
/** Only staff and the operator read what these say. */
const FOR_STAFF = [
  'contract/src/{assumptions,corrections,operations,staff,staff-*,transfers}.ts',
  'server/src/cli/**',
  'server/src/features/{office,market,people/staff}/**',
  'server/src/files/{*.ts,backtest/**,bank/**,market/**}',
]

const nameOf = node =>
  (ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node)) &&
  node.name.getText()

/** Every piece of text that stands under a `cs` or an `en`. */
function textsIn(node, worded = false): string[] {
  const isText = ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)
  if (isText) return worded ? [node.text] : []
  // What a comparison names is a code, not a word.
  if (node.operatorToken?.kind === ts.SyntaxKind.EqualsEqualsEqualsToken)
    return []
  const inside = worded || /^(cs|en|czech|english)$/i.test(nameOf(node) || '')
  const texts = []
  node.forEachChild(child => void texts.push(...textsIn(child, inside)))
  return texts
}

test("the server's sentences for savers have no jargon", () => {
  const files = globSync('{core,contract,server}/src/**/*.ts', {
    cwd: ROOT,
    exclude: ['**/*.test.ts', ...FOR_STAFF],
  })
  const texts = files.flatMap(file => {
    const code = readFileSync(join(ROOT, file), 'utf8')
    return textsIn(
      ts.createSourceFile(file, code, ts.ScriptTarget.Latest, true)
    ).map(text => [file, text])
  })
  expect(texts.length).toBeGreaterThan(500)
  // A column of the CSV export has to name its code exactly.
  const jargon = texts.filter(
    ([, text]) => text !== 'ISIN' && JARGON.test(text)
  )
  expect(jargon).toEqual([])
})
