/** Beginnings of words, so that every Czech case is caught. */
const STEMS =
  `volatil rebalan aloka alokov allocat equit drift diverzif diversif
  portfoli benchmark drawdown percentil likvidit liquidity expozic exposure
  instrument yield asset durac`.split(/\s+/)
export const JARGON = new RegExp(
  `(?<!\\p{L})(${STEMS.join('|')}|(ETFs?|TER|ISIN|UCITS|ESG|KYC|NAV|aktiv|aktiva)(?!\\p{L}))`,
  'iu'
)
