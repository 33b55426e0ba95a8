import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { crownsRateOf, type Terms } from '@autoinvest/core/advice/plan'

import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

/** The warning that goes with every projection, as large as the main text, and its assumptions. */
export function EstimateNote({ terms }: { terms: Terms }): ReactElement {
  const { t } = useTranslation('goals')
  const { percent, rate } = useFormat()
  const [open, setOpen] = useState(false)
  const assumed = terms.assumptions
  return (
    <Column gap="none">
      <Text color="secondary">{t('outlook.estimate')}</Text>
      <Link
        label={t('outlook.how')}
        variant="link"
        icon="help"
        compact
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('outlook.how')}
        visible={open}
        onClose={() => setOpen(false)}
      >
        <Text>{t('outlook.howRange')}</Text>
        <Text>
          {t('outlook.howShares', {
            growth: percent(assumed.sharesReturn),
            swing: percent(assumed.sharesVolatility),
          })}
        </Text>
        <Text>
          {t('outlook.howRest', {
            growth: percent(assumed.restReturn),
            swing: percent(assumed.restVolatility),
          })}
        </Text>
        <Text>
          {crownsRateOf(terms) > 0
            ? t('outlook.howCrowns', { rate: rate(crownsRateOf(terms)) })
            : t('outlook.howIdleCrowns')}{' '}
          {t('crowns.prices')}
        </Text>
        <Text>
          {t('outlook.howFee', {
            fee: rate(terms.feeRate),
            inflation: percent(assumed.inflation),
          })}
        </Text>
      </Sheet>
    </Column>
  )
}

const Link = styled(Button)`
  margin-bottom: -${({ theme }) => theme.space.sm}px;
`
