import type { Locale, Text } from './text.ts'

/** What a fund holds, in a saver's words. The screens show them, and search finds them. */
export const EXPOSURE_NAMES: Partial<Record<string, Text>> = {
  world: { cs: 'Firmy z vyspělých zemí', en: 'Companies in rich countries' },
  us: { cs: 'Americké firmy', en: 'American companies' },
  europe: { cs: 'Evropské firmy', en: 'European companies' },
  emerging: {
    cs: 'Firmy z rozvíjejících se zemí',
    en: 'Companies in developing countries',
  },
  small_cap: { cs: 'Menší firmy', en: 'Smaller companies' },
  government_bonds: { cs: 'Státní dluhopisy', en: 'Government bonds' },
  corporate_bonds: { cs: 'Firemní dluhopisy', en: 'Company bonds' },
  global_bonds: {
    cs: 'Dluhopisy z celého světa',
    en: 'Bonds from around the world',
  },
  money_market: { cs: 'Úročená eura', en: 'Euros earning interest' },
  otherShares: { cs: 'Podíly ve firmách', en: 'Stakes in companies' },
  otherBonds: {
    cs: 'Dluhopisy států a firem',
    en: 'Bonds of states and firms',
  },
}

/** Staff may list a kind of holding that has no name of ours. */
export const exposureName = (
  exposure: string,
  language: Locale
): string | undefined => EXPOSURE_NAMES[exposure]?.[language]
