/** Mistakes that the type check must refuse. Nothing here runs. */
import { api } from './client'

declare const id: string

// @ts-expect-error No such path.
void api.get(`/goals/${id}/performanse`)
// @ts-expect-error No such method on this path.
void api.post('/dashboard')
// @ts-expect-error No such value in the query.
void api.get('/dashboard', { range: '2M' })
// @ts-expect-error No such field in the body.
void api.patch(`/goals/${id}`, { nmae: 'Roof' })
// @ts-expect-error No such field in the reply.
void api.get(`/goals/${id}`).then(goal => goal.valueEur)
