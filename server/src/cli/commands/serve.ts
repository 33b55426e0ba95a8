import { keepRemembering } from '../../context.ts'
import { guardsFor, ROUTES } from '../../features/routes.ts'
import { buildServer } from '../../http/server.ts'
import { setting } from '../environment.ts'
import { webFolder } from '../places.ts'
import { startProcess } from '../production.ts'

export async function serve(): Promise<void> {
  const { env } = process
  const { ctx, monitor, onStop } = await startProcess('api')
  const webDir = webFolder()
  if (!webDir) ctx.log.warn('the web app is not built; serving the API alone')
  const server = await buildServer(ctx, {
    routes: ROUTES,
    guards: guardsFor(ctx),
    webDir,
    proxies: setting(env, 'TRUST_PROXY'),
    limits: {
      all: setting(env, 'RATE_LIMIT'),
      signIn: setting(env, 'SIGN_IN_RATE_LIMIT'),
    },
  })
  monitor?.watch(server)
  await server.listen({
    host: setting(env, 'HOST'),
    port: setting(env, 'PORT'),
  })
  const stopRemembering = keepRemembering(ctx)
  onStop(async () => {
    stopRemembering()
    // A connection that was busy would be kept alive after its reply, and hold the server open.
    const sweeper = setInterval(() => server.server.closeIdleConnections(), 100)
    await server.close()
    clearInterval(sweeper)
  })
}
