import { useTranslation } from 'react-i18next'

import type { Mended } from '@autoinvest/contract/corrections'

import { useFormat } from '@/hooks/use-format'

/** What a correction changes, such as "close of 2 March from 80 to 100". */
export function useMendText(): (mend: Mended) => string {
  const { t } = useTranslation('staffCorrections')
  const format = useFormat()
  return ({ kind, date, was, is }) =>
    t(`kinds.${kind}.summary`, {
      day: format.day(date),
      was: was && format.decimal(was),
      is: was ? format.decimal(is) : is,
    })
}
