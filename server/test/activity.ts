import { mkdir, writeFile } from 'node:fs/promises'

import type { Transaction } from '@autoinvest/contract/activity'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { extractText, getDocumentProxy } from 'unpdf'

/** Every page of a list. `between` runs before each page after the first. */
export async function everyPage(
  client,
  path: string,
  between = async () => {}
) {
  const items: Transaction[] = []
  for (let cursor = ''; cursor !== null;) {
    if (cursor) await between()
    const { body } = await client.get(
      `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`
    )
    items.push(...body.items)
    cursor = body.nextCursor
  }
  return items
}

export const totalOf = (rows, field = 'signedCzk') =>
  sumBy(rows, (row: Record<string, string>) => parseMoney(row[field]))

/** The text of each page, with every run of white space as one space. */
export async function pagesOf(file: Uint8Array) {
  const { text } = await extractText(
    await getDocumentProxy(new Uint8Array(file))
  )
  return text.map(page => page.replace(/\s+/g, ' '))
}

/** `KEEP_PDFS=folder` saves each document, to be looked at. */
export async function fileOf(client, { fileUrl }) {
  const { raw, headers } = await client.get(fileUrl.replace('/api', ''))
  const folder = process.env.KEEP_PDFS
  if (folder) {
    const [, name] = headers['content-disposition'].split('"')
    await mkdir(folder, { recursive: true })
    await writeFile(`${folder}/${client.id.slice(-4)}-${name}`, raw)
  }
  return raw
}

export async function withdraw(client, goal, wanted: number | 'all') {
  const body = wanted === 'all' ? { all: true } : { amountCzk: wanted }
  const reply = await client.post(
    '/withdrawals',
    { goalId: goal.id, ...body },
    await client.confirmed()
  )
  if (reply.status !== 201) throw new Error(reply.body.message)
  return reply.body
}
