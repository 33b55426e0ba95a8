import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'

import { HomeBanners, type HomeProps } from './home-banners'

export function FirstGoal(props: HomeProps): ReactElement {
  const { t } = useTranslation('home')
  const go = useGo()
  return (
    <Section>
      <HomeBanners {...props} />
      <EmptyState icon="sprout" title={t('empty.title')} hint={t('empty.hint')}>
        <Button
          label={t('empty.action')}
          disabled={props.offline}
          onPress={() => go.to('GoalFlow')}
        />
      </EmptyState>
    </Section>
  )
}
