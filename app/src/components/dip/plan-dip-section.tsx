import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'

import { OfferFacts, type OfferProps } from './offer-facts'

interface Props extends OfferProps {
  onChange: () => void
}

/** The terms once more, for the amount that she has settled on, where saving accepts them. */
export function PlanDipSection({ onChange, ...props }: Props): ReactElement {
  const { t } = useTranslation('dip')
  return (
    <Section
      title={t('title')}
      hint={t(props.offer.joins ? 'offer.joins' : 'offer.accepts')}
    >
      <OfferFacts {...props} />
      <Button
        label={t('offer.change')}
        variant="quiet"
        compact
        onPress={onChange}
      />
    </Section>
  )
}
