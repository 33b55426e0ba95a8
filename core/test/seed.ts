import * as fc from 'fast-check'

// A fixed seed keeps CI repeatable; SEED=n explores other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106), numRuns: 200 })
