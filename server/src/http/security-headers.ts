import helmet from 'helmet'

import type { Config } from '../config.ts'
import type { Api } from './api.ts'

const SELF = "'self'"

export function addSecurityHeaders(server: Api, config: Config): void {
  // The sandbox has no TLS, and is its own checkout.
  const live = config.mode === 'production'
  const checkouts = live
    ? Object.values(config.checkouts).map(({ url }) => new URL(url).origin)
    : []
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        // Statements are fetched with a token and shown from memory.
        frameSrc: [SELF, 'blob:', ...checkouts],
        objectSrc: ['blob:'],
        formAction: [SELF, ...checkouts],
        frameAncestors: [SELF],
        baseUri: ["'none'"],
      },
    },
    strictTransportSecurity: live,
  })
  server.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, () => done())
  )
}
