/**
 * Ties each path to its request and its reply. `./run typecheck` writes
 * `#openapi` from the server's own routes, and only types are taken from it.
 */
import type { paths } from '#openapi'

export type Verb = 'get' | 'post' | 'put' | 'patch' | 'delete'

/** A part of a path that may hold any text, as an id does, counts as `*`. */
type Segment<Text> = string extends Text
  ? '*'
  : Text extends number | `${number}`
    ? '*'
    : Text & string

/** `/goals/{id}` gives `/goals/*`. A parameter with a few values gives each of them. */
type Declared<Path, Values> =
  Path extends `${infer Before}{${infer Name}}${infer After}`
    ? `${Before}${Segment<Values[Name & keyof Values]>}${Declared<After, Values>}`
    : Path

/** `/goals/${goalId}` gives `/goals/*`. */
type Written<Path extends string> = Path extends `${infer First}/${infer Rest}`
  ? `${Segment<First>}/${Written<Rest>}`
  : Segment<Path>

type Operations<V extends Verb> = {
  [
    Path in keyof paths as Path extends `/api${infer Short}`
      ? paths[Path][V] extends { parameters: { path?: infer Values } }
        ? Declared<Short, Values>
        : never
      : never
  ]: paths[Path][V]
}

type Operation<
  V extends Verb,
  Path extends string,
> = Operations<V>[Written<Path> & keyof Operations<V>]

/** The path itself if the server has it. Otherwise a text that no path matches. */
export type Known<V extends Verb, Path extends string> =
  Written<Path> extends keyof Operations<V>
    ? Path
    : `The server has no ${V} ${Written<Path>}`

type Json<Message, Otherwise> = [Message] extends [
  { content: { 'application/json': infer Content } },
]
  ? Content
  : Otherwise

type Nothing = Record<string, never>

type QueryOf<Op> = Op extends { parameters: { query?: infer Fields } }
  ? [NonNullable<Fields>] extends [never]
    ? Nothing
    : Fields
  : never

type BodyOf<Op> = Op extends { requestBody: infer Request }
  ? Json<Request, Nothing>
  : Nothing

type ReplyOf<Op> = Op extends { responses: infer Replies }
  ? Extract<keyof Replies, Success> extends never
    ? void
    : Json<Replies[Extract<keyof Replies, Success>], void>
  : never

/** 202 is left out: it is no result, but a staff action that waits for a colleague. */
type Success = 200 | 201

export type Query<Path extends string, V extends Verb = 'get'> = QueryOf<
  Operation<V, Path>
>

export type Body<Path extends string, V extends Verb = 'post'> = BodyOf<
  Operation<V, Path>
>

/** A route that declares no JSON reply gives `void`. */
export type Reply<Path extends string, V extends Verb = 'get'> = ReplyOf<
  Operation<V, Path>
>

type WithIds<Path> = Path extends `${infer Before}*${infer After}`
  ? `${Before}${string}${WithIds<After>}`
  : Path

/** The paths whose `GET` answers with a `Wanted`. */
export type PathGiving<Wanted> = {
  [Path in keyof Operations<'get'>]: Reply<Path> extends Wanted
    ? WithIds<Path>
    : never
}[keyof Operations<'get'>]
