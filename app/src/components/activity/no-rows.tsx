import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import type { ActivityAddress } from '@/hooks/use-activity-address'
import { useGo } from '@/hooks/use-go'

interface Props {
  address: ActivityAddress
}

export function NoRows({
  address: { documents, filtered, reset },
}: Props): ReactElement {
  const { t } = useTranslation('activity')
  const go = useGo()
  if (documents)
    return (
      <EmptyState
        icon="document"
        title={t('empty.documents.title')}
        hint={t('empty.documents.hint')}
      />
    )
  const situation = filtered ? 'filtered' : 'new'
  return (
    <EmptyState
      icon={filtered ? 'search' : 'list'}
      title={t(`empty.${situation}.title`)}
      hint={t(`empty.${situation}.hint`)}
    >
      <Button
        variant={filtered ? 'quiet' : 'primary'}
        label={t(`empty.${situation}.action`)}
        onPress={filtered ? reset : () => go.to('Home')}
      />
    </EmptyState>
  )
}
