import { lacksHeadings, timelineLines } from './timeline'

const row = (id: string, date: string, progress: object | null = null) =>
  ({ id, date, progress }) as never
const headings = ['2027-04', '2027-03', '2027-02', '2027-01'].map(
  month => ({ month }) as never
)
const rows = [
  row('a', '2027-04-09'),
  row('b', '2027-04-08', {}),
  row('c', '2027-02-02'),
]

const keys = (complete: boolean, filter = {}) =>
  timelineLines({ rows, headings, complete }, filter)
    .filter(line => line.kind !== 'gap')
    .map(line => line.key)
    .join(' ')

test('lifts what is under way, and keeps a month in which only prices moved', () => {
  expect(keys(false)).toBe(
    'under-way b 2027-04 sum-2027-04 a 2027-03 sum-2027-03 2027-02 sum-2027-02 c'
  )
  expect(keys(true)).toMatch(/c 2027-01 sum-2027-01$/)
})

test("leaves out a month's sum where the rows below would not add up to it", () => {
  expect(keys(true, { type: 'fee' })).toBe('under-way b 2027-04 a 2027-02 c')
  expect(keys(true, { from: '2027-02-02', to: '2027-04-29' })).toBe(
    'under-way b 2027-04 a 2027-03 sum-2027-03 2027-02 c'
  )
})

test('asks for older headings once the rows or the period reach past them', () => {
  const lacks = (loaded: number, complete: boolean, filter = {}) =>
    lacksHeadings(
      { rows, complete, headings: headings.slice(0, loaded) },
      filter
    )
  expect([lacks(2, false), lacks(3, false), lacks(3, true)]).toEqual([
    true,
    false,
    false,
  ])
  expect(lacks(3, true, { from: '2027-01-01' })).toBe(true)
})
