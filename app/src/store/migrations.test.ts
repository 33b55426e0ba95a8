import { dashboard } from '@autoinvest/contract/dashboard'

import version1 from '../../test/stored/version-1.json'
import version2 from '../../test/stored/version-2.json'

/** redux-persist stores each slice as JSON inside JSON. */
const asStored = (slices: object) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(slices).map(([name, slice]) => [
        name,
        JSON.stringify(slice),
      ])
    )
  )

async function launchWith(stored: string) {
  jest.resetModules()
  const storage = await import('@react-native-async-storage/async-storage')
  await storage.default.setItem('persist:autoinvest', stored)
  const { store, restored } = await import('./index')
  await restored
  return store.getState()
}

// When this fails, a stored shape has changed: add a migration, and keep the fixture.
test("what version 1 stored still opens, and its dashboard has today's shape", async () => {
  const state = await launchWith(asStored(version1))

  expect(dashboard.parse(state.dashboard.last).valueCzk).toBe('5120.40')
  expect(state.preferences).toEqual({ theme: 'dark', language: 'cs' })
  expect(state.session).toEqual({ email: 'saver@example.com', signedIn: true })
})

test('what version 2 stored still opens', async () => {
  const state = await launchWith(asStored(version2))

  expect(dashboard.parse(state.dashboard.last).valueCzk).toBe('214829.93')
  expect(state).toMatchObject({
    language: version2.language,
    session: version2.session,
  })
})

test.each([
  [
    'has no version',
    asStored({ session: version1.session, dashboard: version1.dashboard }),
  ],
  ['is damaged', asStored(version1).slice(0, 200)],
])(
  'stored state that %s is dropped, and the app starts signed out',
  async (_, stored) => {
    // redux-persist logs the damage outside production.
    jest.spyOn(console, 'log').mockImplementation()
    const state = await launchWith(stored)

    expect(state.session.signedIn).toBe(false)
    expect(state.dashboard.last).toBeNull()
  }
)
