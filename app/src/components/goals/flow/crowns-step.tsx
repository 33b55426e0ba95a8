import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import { Column, Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import type { Proposal } from '@/hooks/data/use-proposal'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'
import { kindColor } from '@/lib/theme'

import { InterestNote } from '../interest-note'
import { CardFigure, ChoiceCard } from '../plan/choice-card'
import { StepHeading } from '../step-heading'

interface Props {
  title: string
  proposal: Proposal
  /** In tenths. Neither mix is chosen for her. */
  chosen: number | null
  onChoose: (tenths: number) => void
}

/** For money that she may need soon: the mix that she can bear, beside a calmer one. */
export function CrownsStep({ title, ...props }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { least, advised, reason } = props.proposal.offered
  const why = reason === 'reserve' ? 'reserve' : 'nearDate'
  return (
    <Page title={title} plain>
      <Section gap="xl">
        <StepHeading title={t('crowns.title')} lead={t(`crowns.why.${why}`)} />
        <Row
          gap="sm"
          align="stretch"
          wrap
          role="radiogroup"
          aria-label={t('crowns.title')}
        >
          <Mix {...props} tenths={least} />
          <Mix {...props} tenths={advised} isCalm />
        </Row>
        <Column gap="sm">
          <Text>{t('crowns.pick')}</Text>
          <InterestNote />
          <Text variant="small" color="secondary">
            {t('outlook.estimate')}
          </Text>
        </Column>
      </Section>
    </Page>
  )
}

function Mix({
  proposal,
  chosen,
  onChoose,
  tenths,
  isCalm = false,
}: Omit<Props, 'title'> & { tenths: number; isCalm?: boolean }): ReactElement {
  const { t } = useTranslation('goals')
  const theme = useTheme()
  const format = useFormat()
  const words = useGoalWords()
  const { parts, outlook, badYearShare } = proposal.planIf({
    crownTenths: tenths,
  })
  return (
    <ChoiceCard
      name={t(isCalm ? 'crowns.calm' : 'crowns.growing')}
      chosen={chosen === tenths}
      advised={isCalm}
      onPress={() => onChoose(tenths)}
    >
      <Column gap="xs">
        <ShareBar share={parts.cash / 100} color={kindColor(theme, 'cash')} />
        <Text variant="caption" color="secondary">
          {t('crowns.share', { share: format.percent(parts.cash / 100) })}
        </Text>
      </Column>
      <CardFigure
        label={t('crowns.badYear', { amount: words.crowns(proposal.stake) })}
        value={words.about(proposal.stake * badYearShare)}
        isLoss
      />
      {outlook.paidIn > 0 && (
        <>
          <CardFigure
            label={t('outlook.lead', { time: words.duration(outlook.month) })}
            value={words.about(outlook.middle)}
          />
          {(['low', 'high'] as const).map(edge => (
            <CardFigure
              key={edge}
              label={t(`outlook.${edge}`)}
              value={words.about(outlook[edge])}
            />
          ))}
        </>
      )}
    </ChoiceCard>
  )
}
