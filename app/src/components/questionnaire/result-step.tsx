import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { allowedLevels } from '@autoinvest/core/advice/goal'
import {
  type Answers,
  numberAnswers,
  profileOf,
} from '@autoinvest/core/advice/questionnaire'
import { RISK_LEVELS } from '@autoinvest/core/portfolio/fund'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { StepHeading } from '@/components/goals/step-heading'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { type Level, useGoalWords } from '@/hooks/use-goal-words'
import { previewAnswers, submitAnswers } from '@/lib/api/questionnaire'
import { queryClient, refreshAll } from '@/lib/queries/client'
import { goalChoicesQuery } from '@/lib/queries/goals'
import { toast } from '@/lib/toast'

import { GoalMoves } from './goal-moves'

export function ResultStep({
  answers,
  isRetake,
}: {
  answers: Answers
  isRetake: boolean
}): ReactElement {
  const { t } = useTranslation('questionnaire')
  const go = useGo()
  const words = useGoalWords()
  const format = useFormat()
  const { riskScore, cappedBy, wantsSustainable, bearableFall } =
    profileOf(answers)
  const level = riskScore as Level
  const allowed = allowedLevels(riskScore)
  const numbered = numberAnswers(answers)

  const preview = useQuery({
    queryKey: ['questionnaire', numbered],
    queryFn: () => previewAnswers(numbered),
    enabled: isRetake,
    gcTime: 0,
  })
  const moves = preview.data?.moves ?? []
  const saving = useMutation({
    // The server refuses moves that she has not been shown.
    mutationFn: () =>
      submitAnswers({
        answers: numbered,
        confirmContradictions: true,
        confirmMoves: moves.length > 0,
      }),
    onError: () => preview.refetch(),
    onSuccess: () => {
      // The goal flow must not start from the old score.
      queryClient.removeQueries({ queryKey: goalChoicesQuery.queryKey })
      void refreshAll()
      if (!isRetake) return go.replace('GoalFlow')
      toast.success(t('result.saved'))
      go.to('Home')
    },
  })
  const keep = moves.length > 0 ? 'result.confirmMoves' : 'result.save'

  return (
    <Page
      title={t('title')}
      plain
      footer={
        <>
          <OfflineBanner />
          <Button
            label={t(isRetake ? keep : 'result.toFirstGoal')}
            needsNetwork
            busy={saving.isPending || preview.isLoading}
            onPress={() => saving.mutate()}
          />
        </>
      }
    >
      <Section gap="xl">
        <Scale level={level} />
        <StepHeading
          title={t(`result.name.${level}`)}
          lead={t(`result.about.${level}`)}
        />
        {cappedBy && <Banner message={t(`result.cappedBy.${cappedBy}`)} />}
        {isRetake && <GoalMoves query={preview} />}
        <Column gap="none">
          <ListRow
            icon="sliders"
            label={t('result.range')}
            hint={allowed.map(words.level).join(' · ')}
          />
          <ListRow
            icon="shield"
            label={t('result.bearable', {
              limit: format.percent(bearableFall),
            })}
            hint={t(
              answers.capacity === 1
                ? 'result.bearableHome'
                : 'result.bearableHint'
            )}
          />
          {wantsSustainable && (
            <ListRow icon="leaf" label={t('result.sustainable')} />
          )}
          <ListRow icon="refresh" label={t('result.retake')} />
        </Column>
      </Section>
    </Page>
  )
}

function Scale({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation('questionnaire')
  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-end" aria-hidden>
        {RISK_LEVELS.map(step => (
          <Bar key={step} $step={step} $chosen={step === level} />
        ))}
      </Row>
      <Text variant="label" color="secondary">
        {t('result.scale', { level })}
      </Text>
    </Column>
  )
}

const Bar = styled.View<{ $step: number; $chosen: boolean }>`
  flex: 1;
  height: ${({ $step }) => 16 + $step * 16}px;
  border-radius: ${({ theme }) => theme.radius.button}px;
  background-color: ${({ theme, $chosen }) =>
    $chosen ? theme.colors.button : theme.colors.chip};
`
