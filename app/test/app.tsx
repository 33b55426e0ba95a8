import { act, configure, render, screen } from '@testing-library/react-native'

import { queryClient } from '@/lib/queries/client'
import { toast } from '@/lib/toast'
import { endSession, startSession } from '@/store/session'

import {
  type Client,
  type Sandbox,
  startSandbox,
} from '../../e2e/support/sandbox'
import { App } from '../App'
import { phone, setOnline } from './fakes'
import { network } from './network'

// A screen's code is compiled when it first opens.
configure({ asyncUtilTimeout: 60_000 })

/** The whole app on a faked phone, with one real sandbox for the test file. */
export function usePhoneApp(...sandboxFlags: string[]) {
  const app = {
    sandbox: undefined as unknown as Sandbox,

    /** Starts the app, signed in as `client` if one is given. */
    async launch(client?: Client) {
      if (client) {
        const { email, password } = client
        const tokens = await app.sandbox.post('/auth/login', {
          email,
          password,
        })
        await startSession({ email, tokens })
      }
      await render(<App />)
    },

    /** Closes the app and starts it again, with what the phone has stored. */
    async relaunch() {
      await screen.unmount()
      queryClient.clear()
      await app.launch()
    },

    setOnline: (online: boolean) => act(async () => setOnline(online)),
  }

  beforeAll(async () => {
    // Real replies arrive at any moment, so React cannot expect them in `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false
    // Cache timers would keep Jest's process alive.
    const { queries, mutations } = queryClient.getDefaultOptions()
    queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    })
    app.sandbox = await startSandbox(...sandboxFlags)
    network.server = app.sandbox.url
  })
  afterEach(async () => {
    await act(async () => {
      toast.hide()
      await endSession()
      setOnline(true)
    })
    phone.keychain.clear()
    Object.assign(phone, {
      enrolled: true,
      denied: false,
      cancelsPrompt: false,
      prompts: [],
      rooted: false,
    })
  })
  afterAll(() => app.sandbox?.stop())
  return app
}
