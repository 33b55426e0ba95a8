/**
 * The questions in the order asked. Each lists the risk level that its answers
 * stand for; questions and answers are numbered from 1.
 */
const LEVELS = {
  horizon: [1, 2, 3, 4, 5],
  experience: [2, 3, 4, 5],
  income: [2, 3, 4, 5],
  cushion: [2, 3, 5, 5],
  capacity: [1, 2, 4, 5],
  tolerance: [1, 2, 3, 4, 5, 1, 1],
  afterFall: [1, 2, 4, 5],
  sustainable: [0, 0],
} as const

export type Question = keyof typeof LEVELS
export type Answers = Record<Question, number>

export const QUESTIONS = Object.keys(LEVELS) as Question[]

/** The fall that each answer on tolerance names. Stored answers keep their numbers, so the smallest come last. */
const BEARABLE_FALLS = [0.2, 0.25, 0.3, 0.4, 0.5, 0.05, 0.1]
/** For someone who could not pay for her home after losing a fifth. */
const FALL_WITHOUT_CAPACITY = 0.05

/** A question's answers in the order shown, from the most careful. */
export function answersTo(question: Question): number[] {
  const answers = LEVELS[question].map((_, index) => index + 1)
  return question === 'tolerance'
    ? answers.sort((a, b) => BEARABLE_FALLS[a - 1]! - BEARABLE_FALLS[b - 1]!)
    : answers
}

/** The fall that a score stands for, where the answers behind it are not known. */
export const usualFallAt = (riskScore: number): number =>
  BEARABLE_FALLS[riskScore - 1]!

/** Keen answers elsewhere never lift the score above any of these. */
export const CAPS = ['horizon', 'capacity', 'cushion', 'tolerance'] as const
export type Cap = (typeof CAPS)[number]

/** How much each answer counts in the average that the caps then limit. */
const WEIGHTS: [Question, number][] = [
  ['tolerance', 3],
  ['afterFall', 2],
  ['horizon', 2],
  ['experience', 1],
  ['income', 1],
  ['capacity', 1],
]

export interface NumberedAnswer {
  questionId: number
  answer: number
}

export interface Profile {
  riskScore: number
  /** The answer that held the score down, if one did. */
  cappedBy: Cap | null
  wantsSustainable: boolean
  sellsAfterFall: boolean
  /** The fraction that she could lose in a very bad year. */
  bearableFall: number
}

export function numberAnswers(answers: Answers): NumberedAnswer[] {
  return QUESTIONS.map((question, index) => ({
    questionId: index + 1,
    answer: answers[question],
  }))
}

/** Null unless every question has one of its answers. */
export function nameAnswers(numbered: NumberedAnswer[]): Answers | null {
  const named = QUESTIONS.map((question, index) => {
    const given = numbered.find(({ questionId }) => questionId === index + 1)
    return [question, given?.answer ?? 0] as const
  })
  return named.every(([question, answer]) => answer - 1 in LEVELS[question])
    ? (Object.fromEntries(named) as Answers)
    : null
}

export function profileOf(answers: Answers): Profile {
  const level = (question: Question): number =>
    LEVELS[question][answers[question] - 1]!
  const average = Math.round(
    WEIGHTS.reduce((sum, [question, w]) => sum + w * level(question), 0) /
      WEIGHTS.reduce((sum, [, weight]) => sum + weight, 0)
  )
  const riskScore = Math.min(average, ...CAPS.map(level))
  return {
    riskScore,
    cappedBy:
      riskScore < average ? CAPS.find(cap => level(cap) === riskScore)! : null,
    wantsSustainable: answers.sustainable === 1,
    sellsAfterFall: answers.afterFall <= 2,
    bearableFall:
      answers.capacity === 1
        ? FALL_WITHOUT_CAPACITY
        : BEARABLE_FALLS[answers.tolerance - 1]!,
  }
}

type Claim = [Question, ...answers: number[]]

/** Two sets of answers that are hard to mean at once. */
const CONTRADICTIONS = {
  boldButSells: [
    ['tolerance', 3, 4, 5],
    ['afterFall', 1],
  ],
  boldButCannotAfford: [
    ['tolerance', 4, 5],
    ['capacity', 1, 2],
  ],
  boldButSoon: [
    ['tolerance', 4, 5],
    ['horizon', 1],
  ],
  boldButNew: [
    ['tolerance', 5],
    ['experience', 1],
  ],
  timidButBuys: [
    ['tolerance', 1, 6, 7],
    ['afterFall', 4],
  ],
  carefreeWithoutSavings: [
    ['cushion', 1],
    ['capacity', 4],
  ],
} satisfies Record<string, [Claim, Claim]>

export type Contradiction = keyof typeof CONTRADICTIONS

export const CONTRADICTION_KINDS = Object.keys(
  CONTRADICTIONS
) as Contradiction[]

export function questionsBehind(contradiction: Contradiction): Question[] {
  return CONTRADICTIONS[contradiction].map(([question]) => question)
}

/** The pairs of answers that deserve a second look. */
export function contradictionsIn(answers: Answers): Contradiction[] {
  return CONTRADICTION_KINDS.filter(kind =>
    CONTRADICTIONS[kind].every(([question, ...meant]: Claim) =>
      meant.includes(answers[question])
    )
  )
}
