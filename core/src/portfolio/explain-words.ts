import type { Kind } from '../advice/mix.ts'
import type { Language } from '../money/display.ts'
import type { Family } from './fund.ts'

/** A row's title, and the clause that opens the sentence. Both may follow an "and". */
export type Cause = [title: string, clause: string]

interface Verbs {
  sell: (amount: string, what: string) => string
  buy: (what: string) => string
  keepAll: string
  buyAndKeep: (amount: string, what: string, kept: string) => string
  addAndBuy: (added: string, amount: string, what: string) => string
  spend: (amount: string, what: string) => string
  swap: (amount: string) => string
  invest: string
  investPart: (amount: string, kept: string) => string
}

export interface Words {
  kinds: Record<Kind, string>
  /** Stands for the kind that the sentence began with, where that reads well. */
  them: string | null
  about: string
  other: (kind: Kind) => string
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
  brakeOff: Cause
  landing: (steps: number) => Cause
  lifted: Cause
  moreCrowns: Cause
  fewerCrowns: Cause
  idle: (amount: string) => Cause
  did: Verbs
  doing: Verbs
  percent: (points: bigint) => string
  back: (done: boolean, share: string, kind?: Kind) => string
  inShares: (done: boolean, share: string) => string
  inCrowns: (done: boolean, share: string) => string
  calledOff: string
}

export const listOf = (items: string[], language: Language): string =>
  new Intl.ListFormat(language === 'en' ? 'en-GB' : 'cs').format(items)

export const capital = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1)

const en: Words = {
  kinds: {
    equity: 'shares',
    bond: 'bonds',
    money_market: 'interest-earning euros',
    cash: 'plain crowns',
  },
  them: 'them',
  about: 'about ',
  other: kind => `other ${en.kinds[kind]}`,
  drift: ({ kind, name }, grew, to) => [
    'back to your mix',
    `${kind ? en.kinds[kind] : `the fund ${name}`} had ${grew ? 'grown' : 'shrunk'} to ${to} of this goal`,
  ],
  risk: (from, to) => [
    'new risk level',
    `this goal went from risk level ${from} to ${to}`,
  ],
  family: {
    classic: ['switch to classic funds', 'you chose classic funds'],
    sustainable: ['switch to sustainable funds', 'you chose sustainable funds'],
  },
  updated: [
    'updated choice of funds',
    'we updated the choice of funds for your mix',
  ],
  braking: [
    'market brake applied',
    'the market brake reacted to stormy markets',
  ],
  released: [
    'market brake eased',
    'the market brake eased off as markets calmed',
  ],
  brakeOff: ['market brake switched off', 'the market brake was switched off'],
  landing: steps => [
    `soft landing, step ${steps} of 2`,
    `the goal's date was at most ${steps === 1 ? 'two years' : 'a year'} away`,
  ],
  lifted: [
    'soft landing eased',
    'you changed the date or switched the soft landing off',
  ],
  moreCrowns: [
    'more in crowns',
    'you chose to keep more of this goal in crowns',
  ],
  fewerCrowns: [
    'less in crowns',
    'you chose to keep less of this goal in crowns',
  ],
  idle: amount => [
    'cash put back to work',
    `${amount} was lying idle in this goal`,
  ],
  did: {
    sell: (amount, what) => `so we sold ${amount} of ${what}`,
    buy: what => `and bought ${what}`,
    keepAll: 'and kept the money in plain crowns',
    buyAndKeep: (amount, what, kept) =>
      `bought ${amount} of ${what}, and kept ${kept} in plain crowns`,
    addAndBuy: (added, amount, what) =>
      `added ${added} of its plain crowns, and bought ${amount} of ${what}`,
    spend: (amount, what) =>
      `so we put ${amount} of its plain crowns into ${what}`,
    swap: amount => `so we moved ${amount} between funds`,
    invest: 'so we invested it by your mix',
    investPart: (amount, kept) =>
      `so we invested ${amount} by your mix and kept ${kept} in plain crowns`,
  },
  doing: {
    sell: (amount, what) => `so we are selling ${amount} of ${what}`,
    buy: what => `and buying ${what}`,
    keepAll: 'and keeping the money in plain crowns',
    buyAndKeep: (amount, what, kept) =>
      `buying ${amount} of ${what}, and keeping ${kept} in plain crowns`,
    addAndBuy: (added, amount, what) =>
      `adding ${added} of its plain crowns, and buying ${amount} of ${what}`,
    spend: (amount, what) =>
      `so we are putting ${amount} of its plain crowns into ${what}`,
    swap: amount => `so we are moving ${amount} between funds`,
    invest: 'so we are investing it by your mix',
    investPart: (amount, kept) =>
      `so we are investing ${amount} by your mix and keeping ${kept} in plain crowns`,
  },
  percent: points => `${points}%`,
  back: (done, share, kind) =>
    `${kind === 'equity' ? 'Your mix' : 'That part'} ${done ? 'is' : 'will be'} back at ${share}.`,
  inShares: (done, share) =>
    `That ${done ? 'brought' : 'will bring'} shares to ${share} of this goal.`,
  inCrowns: (done, share) =>
    `Plain crowns ${done ? 'then made' : 'will make'} up ${share} of the goal.`,
  calledOff:
    'We called the trades off, because you changed the goal or money was about to leave it.',
}

const CZECH_SHARE_OF: Record<Kind, string> = {
  equity: 'akcií',
  bond: 'dluhopisů',
  money_market: 'úročených eur',
  cash: 'volných korun',
}

const cs: Words = {
  kinds: {
    equity: 'akcie',
    bond: 'dluhopisy',
    money_market: 'úročená eura',
    cash: 'volné koruny',
  },
  them: null,
  about: 'zhruba ',
  other: kind => `další ${cs.kinds[kind]}`,
  drift: ({ kind, name }, grew, to) => [
    'návrat k vašemu složení',
    `podíl ${kind ? CZECH_SHARE_OF[kind] : `fondu ${name}`} v tomto cíli ${grew ? 'vzrostl' : 'klesl'} na ${to}`,
  ],
  risk: (from, to) => [
    'nový stupeň rizika',
    `stupeň rizika se změnil ${from === 1 || from === 5 ? 'z' : 'ze'} ${from} na ${to}`,
  ],
  family: {
    classic: ['přechod na klasické fondy', 'cíl přešel na klasické fondy'],
    sustainable: [
      'přechod na udržitelné fondy',
      'cíl přešel na udržitelné fondy',
    ],
  },
  updated: [
    'nový výběr fondů',
    'aktualizovali jsme výběr fondů ve vašem složení',
  ],
  braking: ['zásah brzdy v bouřce', 'na rozbouřených trzích zabrala brzda'],
  released: ['uvolnění brzdy v bouřce', 'po uklidnění trhů brzda povolila'],
  brakeOff: ['vypnutí brzdy v bouřce', 'brzda v bouřce byla vypnuta'],
  landing: steps => [
    `měkké přistání, krok ${steps} ze 2`,
    `do termínu cíle ${steps === 1 ? 'zbývaly nejvýš dva roky' : 'zbýval nejvýš rok'}`,
  ],
  lifted: [
    'změna měkkého přistání',
    'změnili jste termín nebo vypnuli měkké přistání',
  ],
  moreCrowns: [
    'větší část v korunách',
    'zvýšili jste část, která zůstává v korunách',
  ],
  fewerCrowns: [
    'menší část v korunách',
    'snížili jste část, která zůstává v korunách',
  ],
  idle: amount => [
    'investování volných korun',
    `v cíli zůstaly volné peníze (${amount})`,
  ],
  did: {
    sell: (amount, what) => `proto jsme prodali ${what} za ${amount}`,
    buy: what => `a koupili ${what}`,
    keepAll: 'a peníze nechali stranou v korunách',
    buyAndKeep: (amount, what, kept) =>
      `koupili ${what} za ${amount} a ${kept} nechali stranou v korunách`,
    addAndBuy: (added, amount, what) =>
      `přidali ${added} z volných korun a koupili ${what} za ${amount}`,
    spend: (amount, what) =>
      `proto jsme z volných korun koupili ${what} za ${amount}`,
    swap: amount => `proto jsme mezi fondy přesunuli ${amount}`,
    invest: 'proto jsme je investovali podle vašeho složení',
    investPart: (amount, kept) =>
      `proto jsme ${amount} investovali podle vašeho složení a ${kept} nechali stranou v korunách`,
  },
  doing: {
    sell: (amount, what) => `proto prodáváme ${what} za ${amount}`,
    buy: what => `a kupujeme ${what}`,
    keepAll: 'a peníze necháme stranou v korunách',
    buyAndKeep: (amount, what, kept) =>
      `kupujeme ${what} za ${amount} a ${kept} necháme stranou v korunách`,
    addAndBuy: (added, amount, what) =>
      `přidáváme ${added} z volných korun a kupujeme ${what} za ${amount}`,
    spend: (amount, what) =>
      `proto z volných korun kupujeme ${what} za ${amount}`,
    swap: amount => `proto mezi fondy přesouváme ${amount}`,
    invest: 'proto je investujeme podle vašeho složení',
    investPart: (amount, kept) =>
      `proto ${amount} investujeme podle vašeho složení a ${kept} necháme stranou v korunách`,
  },
  percent: points => `${points}\u00a0%`,
  back: (done, share) => `Podíl ${done ? 'je' : 'bude'} zpět na ${share}.`,
  inShares: (done, share) =>
    `Akcie ${done ? 'pak tvořily' : 'budou tvořit'} ${share} cíle.`,
  inCrowns: (done, share) =>
    `Stranou v korunách ${done ? 'pak bylo' : 'bude'} ${share} cíle.`,
  calledOff:
    'Obchody jsme zrušili, protože jste cíl změnili nebo z něj měly odejít peníze.',
}

export const WORDS: Record<Language, Words> = { cs, en }
