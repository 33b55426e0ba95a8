import type { AssetClass, Fund } from './fund.ts'

type Listing = [isin: string, ticker: string, basisPoints: number, name: string]

// Names, ISINs and costs of June 2026 are from github.com/albertored/etfdb.

/** For each kind of holding: its class, the ordinary fund and the sustainable one. */
const LISTINGS: Record<string, [AssetClass, Listing, Listing?]> = {
  world: [
    'equity',
    ['IE00B4L5Y983', 'EUNL', 20, 'iShares Core MSCI World UCITS ETF USD (Acc)'],
    [
      'IE00BFNM3J75',
      'SNAW',
      20,
      'iShares MSCI World Screened UCITS ETF USD (Acc)',
    ],
  ],
  us: [
    'equity',
    ['IE00B5BMR087', 'SXR8', 7, 'iShares Core S&P 500 UCITS ETF USD (Acc)'],
    [
      'IE00BFNM3G45',
      'SGAS',
      7,
      'iShares MSCI USA Screened UCITS ETF USD (Acc)',
    ],
  ],
  europe: [
    'equity',
    [
      'IE00B4K48X80',
      'EUNK',
      12,
      'iShares Core MSCI Europe UCITS ETF EUR (Acc)',
    ],
    [
      'IE00BFNM3D14',
      'SLMC',
      12,
      'iShares MSCI Europe Screened UCITS ETF EUR (Acc)',
    ],
  ],
  emerging: [
    'equity',
    [
      'IE00BKM4GZ66',
      'IS3N',
      18,
      'iShares Core MSCI Emerging Markets IMI UCITS ETF (Acc)',
    ],
    [
      'IE00BFNM3P36',
      'AYEM',
      18,
      'iShares MSCI EM IMI Screened UCITS ETF USD (Acc)',
    ],
  ],
  small_cap: [
    'equity',
    ['IE00BF4RFH31', 'IUSN', 35, 'iShares MSCI World Small Cap UCITS ETF'],
    [
      'IE000T9EOCL3',
      'CBUG',
      35,
      'iShares MSCI World Small Cap CTB Enhanced ESG UCITS ETF USD (Acc)',
    ],
  ],
  government_bonds: [
    'bond',
    [
      'IE00BH04GL39',
      'VGEA',
      7,
      'Vanguard EUR Eurozone Government Bond UCITS ETF Accumulating',
    ],
    [
      'IE00BLDGH553',
      'SECA',
      9,
      'iShares EUR Government Bond Climate UCITS ETF EUR (Acc)',
    ],
  ],
  corporate_bonds: [
    'bond',
    [
      'IE00BGYWT403',
      'VECA',
      7,
      'Vanguard EUR Corporate Bond UCITS ETF Accumulating',
    ],
    [
      'IE000L2TO2T2',
      'SUA0',
      14,
      'iShares EUR Corporate Bond ESG SRI UCITS ETF EUR (Acc)',
    ],
  ],
  global_bonds: [
    'bond',
    [
      'IE00BDBRDM35',
      'EUNA',
      10,
      'iShares Core Global Aggregate Bond UCITS ETF EUR Hedged (Acc)',
    ],
    [
      'IE000APK27S2',
      'AEGE',
      10,
      'iShares Global Aggregate Bond ESG SRI UCITS ETF EUR Hedged (Acc)',
    ],
  ],
  money_market: [
    'money_market',
    [
      'LU0290358497',
      'XEON',
      10,
      'Xtrackers II EUR Overnight Rate Swap UCITS ETF 1C',
    ],
  ],
}

/** Accumulating UCITS funds that trade in euros on Xetra, with costs of June 2026. */
export const CATALOGUE: Fund[] = Object.entries(LISTINGS).flatMap(
  ([exposure, [assetClass, ...listings]]) =>
    listings
      .filter(listing => listing !== undefined)
      .map(([isin, ticker, basisPoints, name], index) => ({
        isin,
        ticker,
        name,
        currency: 'EUR',
        ter: BigInt(basisPoints * 100),
        assetClass,
        exposure,
        sustainable: index === 1,
        approved: true,
      }))
)
