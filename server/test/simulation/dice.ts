import { hash } from 'node:crypto'

/** Random choices that the seed alone decides. */
export function makeDice(seed: number) {
  let throws = 0
  const next = () =>
    hash('sha256', `${seed}/${throws++}`, 'buffer').readUInt32BE() / 2 ** 32
  const between = (least: number, most: number) =>
    least + Math.floor(next() * (most - least + 1))
  return {
    between,
    chance: (share: number) => next() < share,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)],
  }
}

export type Dice = ReturnType<typeof makeDice>
