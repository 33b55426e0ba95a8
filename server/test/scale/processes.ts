import { execFileSync, fork } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

export interface Task {
  task: 'serve' | 'run' | 'statements' | 'set-clock'
  now: string
}

export interface Answer {
  address: string
  peakMegabytes: number
}

export interface Child extends Disposable {
  ask: (task: Task['task'], now: Date) => Promise<Answer>
  pinTo: (cpu: number) => void
}

export async function startChild(url: string): Promise<Child> {
  const child = fork(join(import.meta.dirname, 'child.ts'), [url])
  const died = once(child, 'exit').then(() =>
    Promise.reject(new Error('A child process ended early'))
  )
  died.catch(() => {})
  const answer = async (): Promise<Answer> =>
    (await Promise.race([once(child, 'message'), died]))[0]
  await answer()
  return {
    ask(task, now) {
      child.send({ task, now: now.toISOString() } satisfies Task)
      return answer()
    },
    pinTo: cpu =>
      void execFileSync('taskset', [
        '-a',
        '-cp',
        String(cpu),
        String(child.pid),
      ]),
    [Symbol.dispose]: () => void child.kill('SIGKILL'),
  }
}

/** Calls a route with a token, and throws unless it succeeds. */
export function getter(
  address: string,
  token: string
): (path: string) => Promise<string> {
  return async path => {
    const reply = await fetch(`${address}/api${path}`, {
      headers: { authorization: `Bearer ${token}` },
    })
    if (!reply.ok) throw new Error(`${path} answered ${reply.status}`)
    return reply.text()
  }
}

/** Posts JSON with a token, and throws unless it succeeds. */
export function poster<Reply = unknown>(
  address: string,
  token: string,
  headers: Record<string, string> = {}
): (path: string, body: object) => Promise<Reply> {
  return async (path, body) => {
    const reply = await fetch(`${address}/api${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        ...headers,
      },
      body: JSON.stringify(body),
    })
    if (!reply.ok) throw new Error(`${path} answered ${await reply.text()}`)
    return (await reply.json()) as Reply
  }
}
