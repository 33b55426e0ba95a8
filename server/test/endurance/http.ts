/** Posts JSON, or a file's text, to an API in another process. */
export async function post(
  address: string,
  path: string,
  body: object | string,
  token?: string,
  headers = {}
) {
  const isFile = typeof body === 'string'
  const reply = await fetch(`${address}/api${path}`, {
    method: 'POST',
    body: isFile ? body : JSON.stringify(body),
    headers: {
      'content-type': isFile ? 'application/octet-stream' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  })
  return { status: reply.status, body: await reply.json() }
}

/**
 * Pays 100 crowns by card again and again, until `stopped`. Gives the payments
 * that were acknowledged, and the one, if any, whose answer never came.
 */
export async function keepPaying(
  address: string,
  token: string,
  goalId: string,
  stopped: () => boolean
) {
  const [paid, unknown] = [[], []]
  while (!stopped()) {
    const made = await post(
      address,
      '/payments',
      { goalId, method: 'card', amountCzk: 100 },
      token
    ).catch(() => null)
    if (made?.status !== 201) continue
    const reply = await post(address, `/sandbox/payments/${made.body.id}`, {
      outcome: 'paid',
    }).catch(() => null)
    ;(reply?.body.status === 'paid' ? paid : unknown).push(made.body.id)
  }
  return { paid, unknown }
}
