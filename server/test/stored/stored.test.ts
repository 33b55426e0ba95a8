import { existsSync, globSync, openAsBlob } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { openEmbedded } from '../../src/db/embedded.ts'
import { verifyBooks } from '../../src/features/books/verify.ts'
import { startSandbox } from '../sandbox.ts'
import { explainRebalances, liveThroughStory, lookAround } from './story.ts'

const at = (name: string) => join(import.meta.dirname, name)
const { NEW_FIXTURE } = process.env

test.runIf(NEW_FIXTURE)(
  'writes the backup that later releases must open',
  async () => {
    const backup = at(`${NEW_FIXTURE}.backup`)
    expect(existsSync(backup)).toBe(false)
    const connection = await openEmbedded(null)
    const box = await startSandbox({ connection })
    onTestFinished(box.close)
    const signIn = await liveThroughStory(box)
    const seen = await lookAround(box, signIn)
    await writeFile(
      at(`${NEW_FIXTURE}.json`),
      JSON.stringify({ now: box.clock.now(), signIn, seen }, null, 2)
    )
    await writeFile(backup, await (await connection.dump()).bytes())
  }
)

test.each(globSync('*.json', { cwd: import.meta.dirname }))(
  'the database of %s opens whole, and life goes on',
  async name => {
    const { now, signIn, seen } = JSON.parse(await readFile(at(name), 'utf8'))
    const box = await startSandbox({
      connection: await openEmbedded(
        null,
        await openAsBlob(at(name.replace('.json', '.backup')))
      ),
    })
    onTestFinished(box.close)
    await box.clock.moveTo(new Date(now))
    expect(await lookAround(box, signIn)).toEqual(seen)
    expect(await explainRebalances(box, signIn)).toEqual(
      seen.transactions
        .filter(row => row.includes(' rebalance '))
        .map(row => expect.stringContaining(`sold ${row.split(' ')[2]} Kč of`))
    )

    const client = box.caller(
      (await box.api.post('/auth/login', signIn)).body.accessToken
    )
    const isAsked = async () =>
      (await client.get('/under-way')).body.items.some(
        ({ kind }) => kind === 'documents'
      )
    expect(await isAsked()).toBe(name === '0.1.0.json')
    const { documents } = (await client.get('/about')).body
    await client.post('/me/documents', {
      documentIds: documents.slice(0, 3).map(({ id }) => id),
    })
    expect(await isAsked()).toBe(false)

    await box.advance(31)
    expect(await box.play('payouts', {})).toEqual({ paid: 1 })
    expect((await lookAround(box, signIn)).statements.slice(1)).toEqual(
      seen.statements
    )
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
  }
)
