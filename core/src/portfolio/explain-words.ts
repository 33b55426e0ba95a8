import type { Kind } from '../advice/mix.ts'
import type { Language } from '../money/display.ts'
import type { Family } from './fund.ts'

/** A row's title, and the clause that opens the sentence. */
type Cause = [title: string, clause: string]

interface Verbs {
  sell: (amount: string, what: string) => string
  buy: (what: string) => string
  keep: string
  spend: (amount: string, what: string) => string
  swap: (amount: string) => string
  invest: string
}

export interface Words {
  kinds: Record<Kind, string>
  /** Stands for the kind that the sentence began with, where that reads well. */
  them: string | null
  about: string
  drift: (
    part: { kind?: Kind; name: string },
    grew: boolean,
    to: string
  ) => Cause
  risk: (from: number, to: number) => Cause
  family: Record<Family, Cause>
  updated: Cause
  braking: Cause
  released: Cause
  landing: (steps: number) => Cause
  lifted: Cause
  idle: (amount: string) => Cause
  did: Verbs
  doing: Verbs
  percent: (points: bigint) => string
  back: (done: boolean, share: string, kind?: Kind) => string
  inShares: (done: boolean, share: string) => string
  inCrowns: (done: boolean, share: string) => string
  calledOff: string
}

const capital = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1)

const en: Words = {
  kinds: {
    equity: 'shares',
    bond: 'bonds',
    money_market: 'near-cash funds',
    cash: 'plain crowns',
  },
  them: 'them',
  about: 'about ',
  drift: ({ kind, name }, grew, to) => [
    'Back to your mix',
    `${kind ? capital(en.kinds[kind]) : `The fund ${name}`} had ${grew ? 'grown' : 'shrunk'} to ${to} of this goal`,
  ],
  risk: (from, to) => [
    'New risk level',
    `This goal went from risk level ${from} to ${to}`,
  ],
  family: {
    classic: ['Switch to classic funds', 'You chose classic funds'],
    sustainable: ['Switch to sustainable funds', 'You chose sustainable funds'],
  },
  updated: [
    'Updated choice of funds',
    'We updated the choice of funds for your mix',
  ],
  braking: [
    'Market brake applied',
    'Markets were stormy and the market brake took a step',
  ],
  released: ['Market brake eased', 'The market brake eased off'],
  landing: steps => [
    `Soft landing, step ${steps} of 2`,
    `The goal's date came within ${steps === 1 ? 'two years' : 'a year'}`,
  ],
  lifted: [
    'Soft landing eased',
    'You changed the date or switched the soft landing off',
  ],
  idle: amount => [
    'Cash put back to work',
    `${amount} was lying idle in this goal`,
  ],
  did: {
    sell: (amount, what) => `so we sold ${amount} of ${what}`,
    buy: what => `and bought ${what}`,
    keep: 'and kept the money in plain crowns',
    spend: (amount, what) => `so we put ${amount} of its cash into ${what}`,
    swap: amount => `so we moved ${amount} between funds`,
    invest: 'so we invested it by your mix',
  },
  doing: {
    sell: (amount, what) => `so we are selling ${amount} of ${what}`,
    buy: what => `and buying ${what}`,
    keep: 'and keeping the money in plain crowns',
    spend: (amount, what) =>
      `so we are putting ${amount} of its cash into ${what}`,
    swap: amount => `so we are moving ${amount} between funds`,
    invest: 'so we are investing it by your mix',
  },
  percent: points => `${points}%`,
  back: (done, share, kind) =>
    `${kind === 'equity' ? 'Your mix' : 'That part'} ${done ? 'is' : 'will be'} back at ${share}.`,
  inShares: (done, share) =>
    `Shares ${done ? 'now' : 'will'} make up ${share} of this goal.`,
  inCrowns: (done, share) =>
    `${share} of this goal ${done ? 'is now' : 'will be'} out of the market.`,
  calledOff:
    'We called the trades off, because money was about to leave the goal.',
}

const CZECH_SHARE_OF: Record<Kind, string> = {
  equity: 'akcií',
  bond: 'dluhopisů',
  money_market: 'peněžních fondů',
  cash: 'hotovosti',
}

const cs: Words = {
  kinds: {
    equity: 'akcie',
    bond: 'dluhopisy',
    money_market: 'peněžní fondy',
    cash: 'hotovost',
  },
  them: null,
  about: 'zhruba ',
  drift: ({ kind, name }, grew, to) => [
    'Návrat k vašemu složení',
    `Podíl ${kind ? CZECH_SHARE_OF[kind] : `fondu ${name}`} v tomto cíli ${grew ? 'vzrostl' : 'klesl'} na ${to}`,
  ],
  risk: (from, to) => [
    'Nový stupeň rizika',
    `Stupeň rizika se změnil z ${from} na ${to}`,
  ],
  family: {
    classic: ['Přechod na klasické fondy', 'Zvolili jste klasické fondy'],
    sustainable: [
      'Přechod na udržitelné fondy',
      'Zvolili jste udržitelné fondy',
    ],
  },
  updated: [
    'Nový výběr fondů',
    'Aktualizovali jsme výběr fondů ve vašem složení',
  ],
  braking: ['Brzda v bouřce zabrala', 'Trhy se rozbouřily a zabrala brzda'],
  released: ['Brzda v bouřce povolila', 'Brzda v bouřce povolila'],
  landing: steps => [
    `Měkké přistání, krok ${steps} ze 2`,
    `Do termínu cíle ${steps === 1 ? 'zbývaly nejvýš dva roky' : 'zbýval nejvýš rok'}`,
  ],
  lifted: [
    'Měkké přistání ustoupilo',
    'Změnili jste termín nebo vypnuli měkké přistání',
  ],
  idle: amount => [
    'Hotovost znovu pracuje',
    `V cíli ležela volná hotovost ${amount}`,
  ],
  did: {
    sell: (amount, what) => `proto jsme prodali ${what} za ${amount}`,
    buy: what => `a koupili ${what}`,
    keep: 'a peníze nechali stranou v korunách',
    spend: (amount, what) =>
      `proto jsme za ${amount} z hotovosti koupili ${what}`,
    swap: amount => `proto jsme mezi fondy přesunuli ${amount}`,
    invest: 'proto jsme ji investovali podle vašeho složení',
  },
  doing: {
    sell: (amount, what) => `proto prodáváme ${what} za ${amount}`,
    buy: what => `a kupujeme ${what}`,
    keep: 'a peníze necháme stranou v korunách',
    spend: (amount, what) => `proto za ${amount} z hotovosti kupujeme ${what}`,
    swap: amount => `proto mezi fondy přesouváme ${amount}`,
    invest: 'proto ji investujeme podle vašeho složení',
  },
  percent: points => `${points}\u00a0%`,
  back: (done, share) => `Podíl ${done ? 'je' : 'bude'} zpět na ${share}.`,
  inShares: (done, share) =>
    `Akcie ${done ? 'teď tvoří' : 'budou tvořit'} ${share} cíle.`,
  inCrowns: (done, share) =>
    `Mimo trh ${done ? 'je teď' : 'bude'} ${share} cíle.`,
  calledOff: 'Obchody jsme zrušili, protože z cíle měly odejít peníze.',
}

export const WORDS: Record<Language, Words> = { cs, en }
