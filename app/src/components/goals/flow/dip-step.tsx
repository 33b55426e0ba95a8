import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ChoiceTiles } from '@/components/common/choices'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { OfferFacts, type OfferProps } from '@/components/dip/offer-facts'

import { StepHeading } from '../step-heading'

interface Props extends OfferProps {
  title: string
  /** Neither answer is chosen for her. */
  chosen: boolean | null
  onChoose: (dip: boolean) => void
}

export function DipStep({
  title,
  chosen,
  onChoose,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation('dip')
  return (
    <Page title={title} plain>
      <Section>
        <StepHeading title={t('offer.title')} lead={t('offer.lead')} />
        <OfferFacts {...props} />
        <ChoiceTiles
          label={t('offer.title')}
          options={[
            {
              value: true,
              icon: 'percent',
              label: t('offer.yes'),
              hint: t('offer.yesHint'),
            },
            {
              value: false,
              icon: 'wallet',
              label: t('offer.no'),
              hint: t('offer.noHint'),
            },
          ]}
          value={chosen}
          onChange={onChoose}
        />
      </Section>
    </Page>
  )
}
