/** A real sandbox in a child process, for the browser and the phone tests. */
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'

import axios from 'axios'

// Jest runs in app/, and everything else in the repository's root.
const root = existsSync('server') ? '.' : '..'

export type Sandbox = Awaited<ReturnType<typeof startSandbox>>
export type Client = Awaited<ReturnType<Sandbox['newClient']>>

/** Later flags win, so `startSandbox('--now', iso)` or another market works. */
export async function startSandbox(...flags: string[]) {
  const command = 'server/src/cli/main.ts sandbox --memory --port 0'
  const child = spawn(
    process.execPath,
    [...command.split(' '), '--market', 'flat', ...flags],
    { cwd: root, stdio: ['ignore', 'pipe', 'inherit'] }
  )
  let output = ''
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error(`The sandbox ended: ${output}`)))
    child.stdout.on('data', chunk => {
      output += chunk
      const address = /^App: (http:\/\/[\d.:]+)\//m.exec(output)?.[1]
      if (address) resolve(address)
    })
  })

  const http = axios.create({ baseURL: `${url}/api`, proxy: false })
  async function call(
    method: string,
    path: string,
    data?: object,
    headers = {}
  ) {
    try {
      return (await http.request({ method, url: path, data, headers })).data
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error
      const reply = JSON.stringify(error.response?.data)
      error.message = `${method} ${path}: ${error.message} ${reply}`
      throw error
    }
  }
  const get = (path: string) => call('get', path)
  const post = (path: string, body = {}) => call('post', path, body)

  /** An approved client with no goals, unless `traits` say otherwise. */
  async function newClient(traits = {}) {
    const { id, email, password } = await post('/sandbox/clients', traits)
    const signIn = async () =>
      `Bearer ${(await post('/auth/login', { email, password })).accessToken}`
    let authorization: string | undefined

    const as =
      (method: string) =>
      async (path: string, body?: object, headers = {}) => {
        const send = () =>
          call(method, path, body, { authorization, ...headers })
        authorization ??= await signIn()
        return send().catch(async error => {
          // Skipping ahead in time ends a sign-in.
          if (error.response?.status !== 401) throw error
          authorization = await signIn()
          return send()
        })
      }

    /** A goal, with `crowns` paid in by bank transfer. */
    async function newGoal(crowns = 0, goalTraits = {}) {
      const draft = { name: 'Střecha', type: 'other', ...goalTraits }
      const goal = await as('post')('/goals', draft)
      if (crowns > 0) await payIn(goal, crowns)
      return goal
    }

    return {
      id,
      email,
      password,
      get: as('get'),
      post: as('post'),
      patch: as('patch'),
      newGoal,
    }
  }

  let transfers = 0
  const payIn = (goal: { variableSymbol: string }, amountCzk: number) =>
    post('/sandbox/transfers', {
      variableSymbol: goal.variableSymbol,
      amountCzk,
      bankId: `test-${++transfers}`,
    })

  return {
    url,
    get,
    post,
    newClient,
    payIn,
    advance: (days: number) => post('/sandbox/advance', { days }),
    /** What the server has printed so far. */
    output: () => output,
    async stop() {
      if (child.exitCode !== null || child.signalCode !== null) return
      child.kill('SIGKILL')
      await once(child, 'exit')
    },
  }
}
