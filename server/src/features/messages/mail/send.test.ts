import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, expect, it } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'
import { mailJob } from '../../../jobs/mail.ts'
import { queueMail } from './outbox.ts'
import { openSmtp } from './smtp.ts'

const box = useSandbox()
const received: string[] = []
let lastMessage = ''
const refusals = new Map<string, [number, string]>()

const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, done) {
    const [responseCode, words] = refusals.get(address) ?? []
    done(words && Object.assign(new Error(words), { responseCode }))
  },
  onData(stream, { envelope }, done) {
    received.push(envelope.rcptTo[0].address)
    void text(stream).then(message => {
      lastMessage = message
      done()
    })
  },
})
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => server.close())

const from = 'dealer@example.com'
const hello = (to: string) => ({ to, subject: 'Hello', text: 'Hello' })

async function sendAfter(minutes = 0) {
  if (minutes) await box.play('advance', { minutes })
  const smtpUrl = `smtp://127.0.0.1:${server.server.address().port}`
  const config = { ...box.ctx.config, mail: { smtpUrl, from } }
  await mailJob.run({ ...box.ctx, config })
  return received.splice(0).sort()
}

it('sends an attachment, and signs with a way to reach us', async () => {
  const attachment = { name: 'documents.zip', content: Buffer.from('zipped') }
  await queueMail(box.ctx, [{ ...hello('left@example.com'), attachment }])
  await sendAfter()
  for (const part of [
    'filename=documents.zip',
    btoa('zipped'),
    'podpora@example.com',
  ])
    expect(lastMessage).toContain(part)
})

it('retries every refusal but a dead mailbox, and loses none without staff', async () => {
  const [client, staff] = [await box.client(), await box.staff()]
  const failed = async () => (await staff.get('/staff/failed-mail')).body.items
  refusals
    .set('busy@example.com', [451, '4.2.0 Try later'])
    .set('relay@example.com', [554, '5.7.1 Relay access denied'])
    .set('vague@example.com', [550, 'relay not permitted'])
    .set(client.email, [550, '5.1.1 No such user'])
  await queueMail(box.ctx, ['fine@example.com', ...refusals.keys()].map(hello))

  expect(await sendAfter()).toEqual(['fine@example.com'])
  expect(await failed()).toMatchObject([
    { nextTryAt: expect.any(String) },
    { nextTryAt: expect.any(String), failure: '554 5.7.1 Relay access denied' },
    { nextTryAt: expect.any(String) },
    { nextTryAt: null, recipient: client.email },
  ])
  expect((await staff.get('/staff/queues')).body.failedMail.count).toBe(4)

  refusals.clear()
  expect(await sendAfter()).toEqual([])
  expect(await sendAfter(1)).toEqual([
    'busy@example.com',
    'relay@example.com',
    'vague@example.com',
  ])
  const [{ id }] = await failed()
  await staff.post(`/staff/failed-mail/${id}/dismiss`, { reason: 'Phoned her' })
  expect(await failed()).toEqual([])
  const audited = await staff.get(`/staff/audit?clientId=${client.id}`)
  expect(audited.body.items).toMatchObject([{ action: 'mail.dismiss' }])
})

it('keeps a mail whose tries have run out, until staff send it again', async () => {
  refusals.set('late@example.com', [554, '5.7.1 Relay access denied'])
  await queueMail(box.ctx, [hello('late@example.com')])
  await box.ctx.db.updateTable('outbox').set({ tries: 1000 }).execute()
  await sendAfter()
  refusals.clear()
  expect(await sendAfter(90)).toEqual([])
  await (await box.staff()).post('/staff/failed-mail/retry')
  expect(await sendAfter()).toEqual(['late@example.com'])
})

it('demands TLS of any server but one on loopback, whatever the address says', () => {
  // Opening a transport connects to nothing.
  const demandsTls = (smtpUrl: string) =>
    !!openSmtp({ smtpUrl, from }).options.requireTLS
  expect(demandsTls('smtp://me:secret@mail.invalid:587')).toBe(true)
  expect(demandsTls('smtp://mail.invalid?requireTLS=false')).toBe(true)
  expect(demandsTls('smtp://127.0.0.1:25')).toBe(false)
})
